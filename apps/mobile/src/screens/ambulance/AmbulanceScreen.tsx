import { formatTime, metaLine } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { STATUSES } from '@lcs/client/statuses';
import { useServerNow } from '@lcs/client/useNow';
import {
  CALL_NOW_AFTER_SEC,
  isOpenRequest,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import { HOUR_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useMutation } from '@tanstack/react-query';
import Ambulance from 'lucide-react-native/icons/ambulance';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelSos, useLatestRequest, useSosAttempt } from '../../api/ambulance/sos';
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

function RequestStatus({ request }: { request: AmbulanceRequest }): ReactNode {
  const { t } = useTranslation();
  const { status, lat, address, createdAt } = request;
  return (
    <RowCard
      icon={Ambulance}
      tone={STATUSES[status].tone}
      title={t(`ambulance.states.${status}`)}
      meta={metaLine(formatTime(createdAt), lat !== null && t('ambulance.positionSent'))}
      detail={address !== null && <Text variant="caption">{address}</Text>}
    />
  );
}

export function AmbulanceScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { stage } = useSosAttempt();
  const latest = useLatestRequest();
  const open = latest && isOpenRequest(latest) ? latest : undefined;
  const ageMs = useServerNow() - Date.parse(latest?.createdAt ?? '');
  const isUnanswered = open?.status === 'sent' && ageMs >= CALL_NOW_AFTER_SEC * SECOND_MS;
  const cancel = useMutation({ mutationFn: () => cancelSos(open?.id), onError: toastError });
  const canCancel = isOnline && (open || stage === 'locating' || stage === 'sending');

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
      {latest && (open || (stage === 'idle' && ageMs < RECENT_MS)) && (
        <RequestStatus request={latest} />
      )}
      <Banner tone="red" text={isUnanswered && t('ambulance.callNow')} />
      <EmergencyCalls urgent={!isOnline || isUnanswered || (!open && stage === 'failed')} />
      <RequestDetails open={open} isOnline={isOnline} />
    </Screen>
  );
}
