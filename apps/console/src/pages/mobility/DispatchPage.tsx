import './dispatch.css';
import { formatWhen } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { Volume2, VolumeOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatusTag } from '../../components/Pill';
import { Banner } from '../../components/states';
import { Table } from '../../components/Table';
import { Note } from '../../components/text';
import { playSound, useIsMuted } from '../../shell/sounds';
import { needsDispatcher, useBoard } from './board';
import { holdPlaces, type HeldCall } from './board.model';
import { Caller, Place, Progress } from './callCells';
import { CallMap } from './CallMap';
import { CallSteps, TakeBack } from './CallSteps';

function SoundCheck(): ReactNode {
  const { t } = useTranslation();
  const isMuted = useIsMuted();
  return (
    <Banner
      tone={isMuted ? 'amber' : 'grey'}
      icon={isMuted ? VolumeOff : Volume2}
      action={
        <Button kind="secondary" onClick={() => playSound('ambulance')}>
          {t('mobility.testSound')}
        </Button>
      }
    >
      {t(isMuted ? 'mobility.muted' : 'mobility.soundOn')}
    </Banner>
  );
}

/** Oldest first and never sorted again. While the pointer is on it, no row leaves its place. */
function OpenCalls(): ReactNode {
  const { t } = useTranslation();
  const board = useBoard();
  const calls = board.data ?? [];
  const [held, setHeld] = useState<HeldCall[]>();
  const rows = held ? holdPlaces(held, calls) : board.data;
  if (held && rows && rows.length > held.length) setHeld(rows);
  const first = calls.find(needsDispatcher);
  return (
    <>
      <CallMap calls={calls} />
      <div className="row board-heading">
        <h2>{t('mobility.openCalls')}</h2>
        {first && first !== calls[0] && (
          <Button
            kind="caution"
            onClick={() =>
              document.getElementById(`call-${first.id}`)?.scrollIntoView({ block: 'center' })
            }
          >
            {t('mobility.showFirst')}
          </Button>
        )}
      </div>
      <div
        className="board stack"
        onPointerOver={() => setHeld(rows)}
        onPointerLeave={() => setHeld(undefined)}
      >
        <Table<HeldCall>
          query={{ ...board, data: rows }}
          columns={[
            [t('mobility.progress'), (request) => <Progress {...request} />],
            [t('mobility.caller'), (request) => <Caller {...request} />],
            [
              t('mobility.place'),
              (request) => (
                <div className="call-place">
                  <Place {...request} />
                </div>
              ),
            ],
          ]}
          actions={(request) => <CallSteps {...request} />}
        />
      </div>
    </>
  );
}

function EndedCalls(): ReactNode {
  const { t } = useTranslation();
  return (
    <Table
      query={usePages(ambulanceRoutes.ended)}
      empty={t('mobility.noEndedCalls')}
      columns={[
        [
          t('common.status'),
          ({ status, endedFrom, endedAt, createdAt }) => (
            <>
              <StatusTag status={status} />
              <Note>{formatWhen(endedAt ?? createdAt)}</Note>
              {endedFrom === 'sent' && <Note>{t('mobility.noneSent')}</Note>}
            </>
          ),
        ],
        [t('mobility.caller'), (request) => <Caller {...request} />],
        [t('mobility.place'), (request) => <Place {...request} />],
      ]}
      actions={(request) => <TakeBack {...request} />}
    />
  );
}

export function DispatchPage(): ReactNode {
  const { t } = useTranslation();
  const [showsEnded, setShowsEnded] = useState(false);
  return (
    <>
      <SoundCheck />
      <OpenCalls />
      <div>
        <Button
          kind="secondary"
          aria-expanded={showsEnded}
          onClick={() => setShowsEnded(!showsEnded)}
        >
          {t('mobility.endedCalls')}
        </Button>
      </div>
      {showsEnded && <EndedCalls />}
    </>
  );
}
