import { call } from '@lcs/client/call';
import {
  MAX_NOTE_LENGTH,
  REPORT_REASONS,
  reportRoutes,
  type ReportReason,
  type Target,
} from '@lcs/contracts/api/reports';
import { LINES_OF_CONTEXT } from '@lcs/contracts/rules/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { closeReport, useReportSheet } from '../../api/moderation/reportSheet';
import { Banner } from '../../components/common/Banner';
import { Sheet } from '../../components/common/Sheet';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../hooks/useDraftForm';

function ReportForm({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm(`report:${target.targetType}:${target.targetId}`, {
    schema: reportRoutes.create.body.pick({ reason: true, note: true }),
    initial: { reason: undefined as ReportReason | undefined, note: '' },
    async onSubmit(body) {
      const { isRepeat } = await call(reportRoutes.create, { body: { ...target, ...body } });
      toast.success(t(isRepeat ? 'moderation.alreadyReported' : 'moderation.reported'));
      closeReport();
    },
  });
  return (
    <>
      <ChoiceField
        label={t('moderation.whatIsWrong')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
        {...form.field('reason')}
      />
      <TextField
        multiline
        maxLength={MAX_NOTE_LENGTH}
        label={t('moderation.note')}
        hint={t('moderation.anonymous')}
        {...form.field('note')}
      />
      {target.targetType === 'message' && (
        <Banner tone="blue" text={t('moderation.staffWillRead', { lines: LINES_OF_CONTEXT })} />
      )}
      <SubmitButton form={form} label={t('moderation.sendReport')} />
    </>
  );
}

/** The one sheet that `openReport` shows, for every kind of content. */
export function ReportSheet(): ReactNode {
  const { t } = useTranslation();
  const { target, isOpen } = useReportSheet();
  if (!target) return null;
  return (
    <Sheet visible={isOpen} onClose={closeReport} title={t('common.report')}>
      <ReportForm key={`${target.targetType}:${target.targetId}`} target={target} />
    </Sheet>
  );
}
