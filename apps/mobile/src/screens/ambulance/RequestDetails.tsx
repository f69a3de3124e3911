import { useSchemaForm } from '@lcs/client/form';
import { errorText } from '@lcs/client/translations';
import {
  ambulanceDetails,
  MAX_ADDRESS_LENGTH,
  MAX_NOTE_LENGTH,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import { optionalTyped } from '@lcs/contracts/fields';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { amendRequest, sendRequest, startSos, useSosAttempt } from '../../api/ambulance/sos';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';

const BY_ADDRESS = ambulanceDetails.required({ address: true });
const ADDED = ambulanceDetails.extend({
  address: optionalTyped(ambulanceDetails.shape.address.unwrap()),
  note: optionalTyped(ambulanceDetails.shape.note.unwrap()),
});

function Attempt({ start }: { start: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { stage, error } = useSosAttempt();
  if (stage === 'locating' || stage === 'sending')
    return <Banner tone="amber" text={t(`ambulance.attempt.${stage}`)} />;
  return (
    <>
      <Banner tone="amber" text={stage === 'noPosition' && t('ambulance.attempt.noPosition')} />
      <Banner
        tone="red"
        text={stage === 'failed' && `${t('ambulance.notSent')} ${errorText(error)}`}
      />
      <Button
        kind={stage === 'noPosition' ? 'secondary' : 'danger'}
        icon={LocateFixed}
        label={t('ambulance.sendPosition')}
        onPress={start}
      />
    </>
  );
}

/** One form before and after the request goes, so GPS or the network never takes typed words away. */
export function RequestDetails({
  open,
  isOnline,
}: {
  open?: AmbulanceRequest;
  isOnline: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: open ? ADDED : BY_ADDRESS,
    initial: { address: open?.address ?? '', note: open?.note ?? '' },
    onSubmit: (body) =>
      open
        ? amendRequest(open.id, body).then(() => toast.success(t('ambulance.detailsSent')))
        : sendRequest(body),
  });
  if (!isOnline) return null;
  return (
    <>
      {!open && <Attempt start={() => startSos(form.values.note)} />}
      <TextField
        label={t('ambulance.address')}
        hint={t('ambulance.addressHint')}
        maxLength={MAX_ADDRESS_LENGTH}
        {...form.field('address')}
      />
      <TextField label={t('ambulance.note')} maxLength={MAX_NOTE_LENGTH} {...form.field('note')} />
      <SubmitButton
        form={form}
        disabled={open && !`${form.values.address}${form.values.note}`.trim()}
        label={t(open ? 'ambulance.sendDetails' : 'ambulance.sendAddress')}
      />
    </>
  );
}
