import { jobRoutes, type JobPost } from '@lcs/contracts/api/jobs';
import { links } from '@lcs/contracts/links';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobAction } from '../../api/jobs/jobs';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useOpenLink } from '../../hooks/useOpenLink';

export function ApplyButton({ job }: { job: JobPost }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [isOpen, setOpen] = useState(false);
  const apply = useJobAction(jobRoutes.apply);
  const form = useDraftForm(`application:${job.id}`, {
    schema: jobRoutes.apply.body,
    initial: { message: t('jobs.greeting', { title: job.title }) },
    async onSubmit(body) {
      const { roomId } = await apply.mutateAsync({ params: { id: job.id }, body });
      setOpen(false);
      openLink(links.chat(roomId));
    },
  });
  return (
    <>
      <Button icon={Send} label={t('jobs.apply')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('jobs.apply')} onClose={() => setOpen(false)}>
        <TextField
          multiline
          label={t('jobs.message')}
          hint={t('jobs.messageHint')}
          {...form.field('message')}
        />
        <SubmitButton form={form} label={t('jobs.sendApplication')} />
      </Sheet>
    </>
  );
}
