import { formatTime, metaLine } from '@lcs/client/format';
import { formatDistance } from '@lcs/client/places';
import { useIsOnline } from '@lcs/client/queries';
import { STATUSES } from '@lcs/client/statuses';
import { errorText } from '@lcs/client/translations';
import { useServerNow } from '@lcs/client/useNow';
import {
  CALL_NOW_AFTER_SEC,
  hasPlace,
  isAwaited,
  isRough,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import { HOUR_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useMutation } from '@tanstack/react-query';
import Ambulance from 'lucide-react-native/icons/ambulance';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestRequest } from '../../api/ambulance/requests';
import { cancelSos, useSosAttempt } from '../../api/ambulance/sos';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { EmergencyCalls } from '../../components/common/EmergencyCalls';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { RowCard } from '../../components/list/ListRow';
import { RequestDetails } from './RequestDetails';

/** A finished request stays on show this long, so that its ending is seen. */
const RECENT_MS = 3 * HOUR_MS;
const CANCEL_HEIGHT = 64;

/** Staff closed it before an ambulance arrived. */
function isTurnedDown({ status, endedFrom }: AmbulanceRequest): boolean {
  return status === 'closed' && endedFrom !== null && isAwaited({ status: endedFrom });
}

function AttemptBanner(): ReactNode {
  const { t } = useTranslation();
  const { stage, error } = useSosAttempt();
  if (stage === 'idle') return null;
  if (stage !== 'failed') return <Banner tone="amber" text={t(`ambulance.attempt.${stage}`)} />;
  return <Banner tone="red" text={`${t('ambulance.notSent')} ${error ? errorText(error) : ''}`} />;
}

function RequestStatus({ request }: { request: AmbulanceRequest }): ReactNode {
  const { t } = useTranslation();
  const { status, lat, accuracyM, address, note, createdAt } = request;
  const position =
    accuracyM === null
      ? t('ambulance.positionSent')
      : t('ambulance.accuracy', { distance: formatDistance(accuracyM) });
  const words = metaLine(address, note);
  return (
    <RowCard
      icon={Ambulance}
      tone={isTurnedDown(request) ? 'red' : STATUSES[status].tone}
      title={t(`ambulance.states.${isTurnedDown(request) ? 'unanswered' : status}`)}
      meta={metaLine(formatTime(createdAt), lat !== null && position)}
      detail={words !== '' && <Text variant="caption">{words}</Text>}
    />
  );
}

export function AmbulanceScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { stage, isLocating } = useSosAttempt();
  const latest = useLatestRequest();
  const now = useServerNow();
  const open = latest && isAwaited(latest) ? latest : undefined;
  const isRecent = latest && now - Date.parse(latest.endedAt ?? latest.createdAt) < RECENT_MS;
  const shown = open ?? (stage === 'idle' && isRecent ? latest : undefined);
  const isUnanswered =
    open?.status === 'sent' && now - Date.parse(open.createdAt) >= CALL_NOW_AFTER_SEC * SECOND_MS;
  const isNotComing = shown !== undefined && isTurnedDown(shown);
  const lacksPlace = open !== undefined && !hasPlace(open);
  const isStuck = stage === 'failed' || stage === 'waiting';
  const cancel = useMutation({ mutationFn: cancelSos, onError: toastError });
  const canCancel = open ? isOnline : stage !== 'idle' && stage !== 'failed';

  // The button rides above the keyboard, just where a hurried thumb looks for Send.
  async function askToCancel(): Promise<void> {
    const label = t('ambulance.cancel');
    const question = { title: label, message: t('ambulance.cancelWarning'), action: label };
    if (!open || (await confirm({ ...question, danger: true }))) cancel.mutate();
  }

  return (
    <Screen
      title={t('ambulance.title')}
      footer={
        canCancel && (
          <Button
            kind="secondary"
            label={t('ambulance.cancel')}
            busy={cancel.isPending}
            onPress={askToCancel}
            style={{ minHeight: CANCEL_HEIGHT }}
          />
        )
      }
    >
      <Banner tone="red" icon={WifiOff} text={!isOnline && t('ambulance.offline')} />
      {shown && <RequestStatus request={shown} />}
      <Banner tone="red" text={isUnanswered && t('ambulance.callNow')} />
      <Banner tone="red" text={isNotComing && t('ambulance.notComing')} />
      <Banner tone="amber" text={open && isRough(open) && !open.address && t('ambulance.rough')} />
      <Banner
        tone="amber"
        text={lacksPlace && t(isLocating ? 'ambulance.locating' : 'ambulance.noPosition')}
      />
      <AttemptBanner />
      <EmergencyCalls urgent={!isOnline || isUnanswered || isNotComing || isStuck} />
      <RequestDetails open={open} />
    </Screen>
  );
}
