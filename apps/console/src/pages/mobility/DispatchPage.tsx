import { cityName, formatDuration, personName } from '@lcs/client/format';
import { useAction, usePages, type PagedQuery } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import {
  ambulanceRoutes,
  CALL_NOW_AFTER_SEC,
  type DispatchCase,
} from '@lcs/contracts/api/ambulance';
import { empty, MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import { formatPoint, nearestCity } from '@lcs/contracts/rules/geography';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { Volume2 } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Pill, StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { soundAlarm } from './alarm';

const ALARM_EVERY_MS = 15_000;

function useBoard(): PagedQuery<DispatchCase> {
  return usePages(ambulanceRoutes.board, { query: { limit: MAX_PAGE_SIZE } });
}

/** Sounds on every page of the console, for each new request and until all are taken. */
export function DispatchAlarm(): ReactNode {
  const { data = [], hasNextPage, isFetching, fetchNextPage } = useBoard();
  const waiting = data.filter(({ status }) => status === 'sent');
  const newest = waiting.at(-1)?.id;
  // The newest request is on the last page, and must never go unheard.
  useEffect(
    () => void (hasNextPage && !isFetching && fetchNextPage()),
    [hasNextPage, isFetching, fetchNextPage],
  );
  useEffect(() => {
    if (!newest) return undefined;
    soundAlarm();
    const timer = setInterval(soundAlarm, ALARM_EVERY_MS);
    return () => clearInterval(timer);
  }, [newest]);
  return newest && <Pill tone="red">{waiting.length}</Pill>;
}

function Place({ lat, lng, address, note }: DispatchCase): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {lat !== null && lng !== null && (
        <div>
          <strong dir="ltr">{formatPoint({ lat, lng })}</strong>{' '}
          <small>{t('mobility.near', { city: cityName(nearestCity({ lat, lng }).id) })}</small>
        </div>
      )}
      <strong>{address}</strong>
      <p>{note}</p>
    </>
  );
}

function Waited({ createdAt, status }: DispatchCase): ReactNode {
  const seconds = (useNow() - Date.parse(createdAt)) / 1000;
  return (
    <Pill tone={status === 'sent' && seconds >= CALL_NOW_AFTER_SEC ? 'red' : 'grey'}>
      {formatDuration(seconds)}
    </Pill>
  );
}

function Steps({ id, status, name }: DispatchCase): ReactNode {
  const { t } = useTranslation();
  const advance = useAction(ambulanceRoutes.advance, [ambulanceRoutes.board.path]);
  const next = status === 'sent' ? 'dispatched' : 'arrived';
  return (
    <>
      {status !== 'arrived' && (
        <Button
          busy={advance.isPending}
          onClick={() =>
            advance.mutate(
              { params: { id }, body: { status: next } },
              { onError: (error) => toast.error(errorText(error)) },
            )
          }
        >
          {t(`mobility.${next}`)}
        </Button>
      )}
      <ActionButton
        kind="secondary"
        label={t('mobility.close')}
        summary={personName({ name })}
        schema={empty}
        initial={{}}
        onSubmit={() => advance.mutateAsync({ params: { id }, body: { status: 'closed' } })}
      />
    </>
  );
}

export function DispatchPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div className="row spread">
        <span className="muted">{t('mobility.soundHelp')}</span>
        <Button kind="secondary" icon={Volume2} onClick={soundAlarm}>
          {t('mobility.testSound')}
        </Button>
      </div>
      <Table
        query={useBoard()}
        columns={[
          [t('mobility.waited'), (row) => <Waited {...row} />],
          [
            t('common.user'),
            (row) => (
              <>
                <div>{personName(row)}</div>
                {row.phone && (
                  <a dir="ltr" className="code" href={`tel:${row.phone}`}>
                    {formatPhone(row.phone)}
                  </a>
                )}
              </>
            ),
          ],
          [t('mobility.place'), (row) => <Place {...row} />],
          [
            t('common.status'),
            ({ status }) => (
              <StatusTag
                status={status}
                label={status === 'sent' ? t('mobility.untaken') : undefined}
              />
            ),
          ],
        ]}
        actions={(row) => <Steps {...row} />}
      />
    </>
  );
}
