import { cityName, formatTime, personName } from '@lcs/client/format';
import { formatDistance, mapsUrl } from '@lcs/client/places';
import { useServerNow } from '@lcs/client/useNow';
import {
  CALL_NOW_AFTER_SEC,
  hasPlace,
  isAwaited,
  isRough,
  type DispatchCase,
} from '@lcs/contracts/api/ambulance';
import { MINUTE_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import { formatPoint, nearestCity } from '@lcs/contracts/rules/geography';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Phone } from '../../components/people';
import { Pill, StatusTag } from '../../components/Pill';
import { Code, Written } from '../../components/text';
import { isUntaken } from './board';
import type { HeldCall } from './board.model';

export function Caller({ name, phone }: DispatchCase): ReactNode {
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

function Position({ lat, lng, accuracyM }: DispatchCase): ReactNode {
  const { t } = useTranslation();
  if (lat === null || lng === null) return null;
  const point = { lat, lng };
  const distance = formatDistance(accuracyM ?? 0);
  return (
    <div className="position">
      <strong>
        <Code>{formatPoint(point)}</Code>
      </strong>
      <a href={mapsUrl(point)} target="_blank" rel="noreferrer">
        {t('mobility.openInMaps')}
      </a>
      <small>{t('mobility.near', { city: cityName(nearestCity(point).id) })}</small>
      {isRough({ accuracyM }) ? (
        <Pill tone="amber">{t('mobility.rough', { distance })}</Pill>
      ) : (
        accuracyM !== null && <small>{t('mobility.accuracy', { distance })}</small>
      )}
    </div>
  );
}

export function Place(request: DispatchCase): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isAwaited(request) && !hasPlace(request) && <Pill tone="red">{t('mobility.noPlace')}</Pill>}
      <Position {...request} />
      <Written tone="strong">{request.address}</Written>
      <Written>{request.note}</Written>
    </>
  );
}

function Stage(request: HeldCall): ReactNode {
  const { t } = useTranslation();
  if (request.hasLeft) return <Pill tone="grey">{t('mobility.left')}</Pill>;
  if (isUntaken(request)) return <Pill tone="red">{t('mobility.untaken')}</Pill>;
  if (request.status !== 'cancelled') return <StatusTag status={request.status} />;
  return <Pill tone="red">{t('mobility.cancelledByCaller')}</Pill>;
}

export function Progress(request: HeldCall): ReactNode {
  const { t } = useTranslation();
  const { createdAt, calledAgainAt } = request;
  const waitedMs = Math.max(0, useServerNow() - Date.parse(createdAt));
  const isLate = isUntaken(request) && waitedMs >= CALL_NOW_AFTER_SEC * SECOND_MS;
  const unitMs = waitedMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  const seconds = (waitedMs - (waitedMs % unitMs)) / SECOND_MS;
  return (
    <div className="call-stage" id={`call-${request.id}`}>
      <Stage {...request} />
      <Pill tone={isLate ? 'red' : 'grey'}>{t('mobility.ago', { seconds })}</Pill>
      {calledAgainAt && (
        <Pill tone="amber">{t('mobility.calledAgain', { time: formatTime(calledAgainAt) })}</Pill>
      )}
    </div>
  );
}
