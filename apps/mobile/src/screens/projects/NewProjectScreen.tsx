import { formatMoney } from '@lcs/client/format';
import { projectForm } from '@lcs/contracts/api/projects';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { proposeProject } from '../../api/projects/projects';
import { Banner } from '../../components/common/Banner';
import { Fact } from '../../components/common/Card';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { PostFields } from '../../components/post/PostFields';
import { useShowPublished } from '../../components/post/useShowPublished';
import { useDraftForm } from '../../hooks/useDraftForm';

export function NewProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const showPublished = useShowPublished('ProjectDetail');
  const form = useDraftForm('project', {
    schema: projectForm,
    initial: { title: '', description: '', sharePrice: '', totalShares: '', closesAt: '' },
    onSubmit: (body) => proposeProject(body).then(showPublished),
  });
  const typed = (name: 'sharePrice' | 'totalShares'): number =>
    projectForm.shape[name].safeParse(form.values[name]).data ?? 0;
  return (
    <Screen
      title={t('projects.propose')}
      footer={<SubmitButton form={form} isLong label={t('projects.sendForReview')} />}
    >
      <Banner text={t('projects.proposalTerms')} />
      <PostFields
        form={form}
        titleExample={t('projects.titleExample')}
        descriptionHint={t('projects.descriptionHint')}
      />
      <AmountField label={t('projects.sharePrice')} {...form.field('sharePrice')} />
      <Banner
        tone="amber"
        text={
          typed('sharePrice') > DAILY_LIMIT.unverified &&
          t('projects.priceOverLimit', { ...DAILY_LIMIT })
        }
      />
      <TextField
        leftToRight
        inputMode="numeric"
        label={t('projects.shareCount')}
        {...form.field('totalShares')}
      />
      <Fact
        total
        label={t('projects.goal')}
        value={formatMoney(typed('sharePrice') * typed('totalShares'))}
      />
      <DateField
        mode="datetime"
        label={t('projects.closesAt')}
        min={new Date()}
        {...form.field('closesAt')}
      />
    </Screen>
  );
}
