import { call } from '@lcs/client/call';
import { cityName, personName } from '@lcs/client/format';
import { useAction } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { useServerNow } from '@lcs/client/useNow';
import {
  ambulanceRoutes,
  CALL_NOW_AFTER_SEC,
  type DispatchCase,
} from '@lcs/contracts/api/ambulance';
import { MINUTE_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import { formatPoint, nearestCity } from '@lcs/contracts/rules/geography';
import { Volume2, VolumeOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ConfirmButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Phone } from '../../components/people';
import { Pill, StatusTag } from '../../components/Pill';
import { Banner } from '../../components/states';
import { Table } from '../../components/Table';
import { Code, Written } from '../../components/text';
import { playSound, useIsMuted } from '../../shell/sounds';
import { isUntaken, useBoard } from './board';

function Caller({ name, phone }: DispatchCase): ReactNode {
  return (
    <>
      <Written>{personName({ name })}</Written>
      {phone && (
        <a href={`tel:${phone}`}>
          <Phone number={phone} />
        </a>
      )}
    </>
  );
}

function Place({ lat, lng, address, note }: DispatchCase): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {lat !== null && lng !== null && (
        <div>
          <strong>
            <Code>{formatPoint({ lat, lng })}</Code>
          </strong>{' '}
          <small>{t('mobility.near', { city: cityName(nearestCity({ lat, lng }).id) })}</small>
        </div>
      )}
      <Written tone="strong">{address}</Written>
      <Written>{note}</Written>
    </>
  );
}

function Progress(request: DispatchCase): ReactNode {
  const { t } = useTranslation();
  const waitedMs = Math.max(0, useServerNow() - Date.parse(request.createdAt));
  const isLate = isUntaken(request) && waitedMs >= CALL_NOW_AFTER_SEC * SECOND_MS;
  const unitMs = waitedMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  const seconds = (waitedMs - (waitedMs % unitMs)) / SECOND_MS;
  return (
    <div className="row">
      <StatusTag
        status={request.status}
        label={isUntaken(request) ? t('mobility.untaken') : undefined}
      />
      <Pill tone={isLate ? 'red' : 'grey'}>{t('mobility.ago', { seconds })}</Pill>
    </div>
  );
}

function NextStep({
  request,
  status,
}: {
  request: DispatchCase;
  status: 'dispatched' | 'arrived';
}): ReactNode {
  const { t } = useTranslation();
  const advance = useAction(ambulanceRoutes.advance, [ambulanceRoutes.board.path]);

  function press(): void {
    // Not `onError`, which is dropped once the row has changed: the very case that must be told.
    advance
      .mutateAsync({ params: { id: request.id }, body: { status } })
      // A taken request moves down the board, so this says whose it was.
      .then(() => toast.success(t(`mobility.recorded.${status}`, { name: personName(request) })))
      .catch((error: unknown) => toast.error(errorText(error)));
  }

  return (
    <Button
      kind={status === 'dispatched' ? 'primary' : 'secondary'}
      busy={advance.isPending}
      onClick={press}
    >
      {t(`mobility.${status}`)}
    </Button>
  );
}

function Steps(request: DispatchCase): ReactNode {
  const { t } = useTranslation();
  const { id, status } = request;
  const next = isUntaken(request) ? 'dispatched' : 'arrived';
  return (
    <>
      {status !== 'arrived' && <NextStep key={next} request={request} status={next} />}
      <ConfirmButton
        kind="secondary"
        label={t('mobility.close')}
        summary={
          <>
            <Written tone="strong">{personName(request)}</Written>
            {isUntaken(request) && <Banner tone="amber">{t('mobility.closeUntaken')}</Banner>}
          </>
        }
        onSubmit={() =>
          call(ambulanceRoutes.advance, { params: { id }, body: { status: 'closed' } })
        }
      />
    </>
  );
}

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

export function DispatchPage(): ReactNode {
  const { t } = useTranslation();
  const board = useBoard();
  const untakenFirst = board.data?.toSorted((a, b) => Number(isUntaken(b)) - Number(isUntaken(a)));
  return (
    <>
      <SoundCheck />
      <Table
        query={{ ...board, data: untakenFirst }}
        columns={[
          [t('mobility.progress'), (request) => <Progress {...request} />],
          [t('mobility.caller'), (request) => <Caller {...request} />],
          [t('mobility.place'), (request) => <Place {...request} />],
        ]}
        actions={(request) => <Steps {...request} />}
      />
    </>
  );
}
