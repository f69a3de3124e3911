import { useSchemaForm } from '@lcs/client/form';
import { formatTime, metaLine } from '@lcs/client/format';
import { ambulanceDetails, type AmbulanceRequest } from '@lcs/contracts/api/ambulance';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { amendRequest } from '../../api/ambulance/sos';
import { StatusTag } from '../../components/common/Pill';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { RowCard } from '../../components/list/ListRow';

export function RequestStatus({ request }: { request: AmbulanceRequest }): ReactNode {
  const { t } = useTranslation();
  const { status, address, createdAt } = request;
  return (
    <RowCard
      icon={Ambulance}
      tone="red"
      title={t(`ambulance.states.${status}`)}
      meta={metaLine(formatTime(createdAt), address ?? t('ambulance.positionSent'))}
      trailing={<StatusTag status={status} />}
    />
  );
}

export function NoteForm({ request }: { request: AmbulanceRequest }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: ambulanceDetails,
    initial: { note: request.note },
    onSubmit: (body) =>
      amendRequest(request.id, body).then(() => toast.success(t('ambulance.noteSent'))),
  });
  return (
    <>
      <TextField multiline label={t('ambulance.note')} {...form.field('note')} />
      <SubmitButton form={form} kind="secondary" label={t('ambulance.sendNote')} />
    </>
  );
}
