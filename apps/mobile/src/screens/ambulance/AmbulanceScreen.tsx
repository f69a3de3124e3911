import { useSchemaForm } from '@lcs/client/form';
import { useIsOnline } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import { ambulanceDetails, CALL_NOW_AFTER_SEC, isOpenRequest } from '@lcs/contracts/api/ambulance';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cancelSos,
  sendRequest,
  startSos,
  useLatestRequest,
  useSosAttempt,
} from '../../api/ambulance/sos';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { toastError } from '../../components/common/toasts';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { EmergencyCalls } from './EmergencyCalls';
import { NoteForm, RequestStatus } from './OpenRequest';

/** A finished request stays on show this long, so that its ending is seen. */
const RECENT_MS = 3 * 3_600_000;

function AddressForm(): ReactNode {
  const { t } = useTranslation();
  const { stage, error } = useSosAttempt();
  const form = useSchemaForm({
    schema: ambulanceDetails.required({ address: true }),
    initial: { address: '', note: '' },
    onSubmit: (body) =>
      sendRequest(body).then(() => useSosAttempt.setState({ stage: 'idle' }, true)),
  });
  return (
    <>
      {stage === 'failed' && (
        <Banner
          tone="red"
          text={`${t('ambulance.notSent')} ${errorText(error)}`}
          action={{ label: t('common.retry'), onPress: startSos }}
        />
      )}
      {stage === 'idle' && (
        <Button
          kind="danger"
          icon={LocateFixed}
          label={t('ambulance.sendPosition')}
          onPress={startSos}
        />
      )}
      {stage !== 'idle' && stage !== 'failed' && (
        <Banner tone="amber" text={t(`ambulance.attempt.${stage}`)} />
      )}
      <TextField
        label={t('ambulance.address')}
        hint={t('ambulance.addressHint')}
        {...form.field('address')}
      />
      <TextField label={t('ambulance.note')} {...form.field('note')} />
      <SubmitButton form={form} label={t('ambulance.sendAddress')} />
    </>
  );
}

export function AmbulanceScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { stage } = useSosAttempt();
  const latest = useLatestRequest();
  const open = latest && isOpenRequest(latest) ? latest : undefined;
  const ageMs = useNow() - Date.parse(latest?.createdAt ?? '');
  const isUnanswered = open?.status === 'sent' && ageMs >= CALL_NOW_AFTER_SEC * 1000;
  const cancel = useMutation({ mutationFn: () => cancelSos(open?.id), onError: toastError });
  const canCancel = isOnline && (open || stage === 'locating' || stage === 'sending');

  return (
    <Screen
      title={t('ambulance.title')}
      footer={
        canCancel && (
          <Button
            kind="secondary"
            label={t('ambulance.cancel')}
            busy={cancel.isPending}
            onPress={cancel.mutate}
            style={{ minHeight: 64 }}
          />
        )
      }
    >
      <Banner tone="red" icon={WifiOff} text={!isOnline && t('ambulance.offline')} />
      {latest && (open || (stage === 'idle' && ageMs < RECENT_MS)) && (
        <RequestStatus request={latest} />
      )}
      <Banner tone="red" text={isUnanswered && t('ambulance.callNow')} />
      <EmergencyCalls urgent={!isOnline || isUnanswered} />
      {isOnline && (open ? <NoteForm key={open.id} request={open} /> : <AddressForm />)}
    </Screen>
  );
}
