import {
  jobForm,
  jobKind,
  jobRoutes,
  jobSector,
  type JobKind,
  type JobSector,
} from '@lcs/contracts/api/jobs';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobAction } from '../../api/jobs/jobs';
import { AmountField } from '../../components/forms/AmountField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { PostFields } from '../../components/post/PostFields';
import { useShowPublished } from '../../components/post/useShowPublished';
import { useBrowsedCity } from '../../context/session';
import { useDraftForm } from '../../hooks/useDraftForm';

export function NewJobScreen(): ReactNode {
  const { t } = useTranslation();
  const create = useJobAction(jobRoutes.create);
  const showPublished = useShowPublished('JobDetail');
  const [clientId] = useState(() => randomUUID());
  const form = useDraftForm('job', {
    schema: jobForm,
    initial: {
      kind: 'need' as JobKind,
      sector: 'private' as JobSector,
      title: '',
      description: '',
      city: useBrowsedCity(),
      salaryMin: '',
      salaryMax: '',
    },
    onSubmit: (body) => create.mutateAsync({ body: { ...body, clientId } }).then(showPublished),
  });
  const { kind } = form.values;
  return (
    <Screen
      title={t('jobs.post')}
      footer={<SubmitButton form={form} isLong label={t('common.publish')} />}
    >
      <ChoiceField
        label={t('jobs.kind')}
        options={jobKind.options.map((value) => ({ value, label: t(`jobs.kindChoices.${value}`) }))}
        {...form.field('kind')}
      />
      <PostFields
        form={form}
        titleExample={t(`jobs.titleExamples.${kind}`)}
        descriptionHint={t(`jobs.descriptionHints.${kind}`)}
      />
      <ChoiceField
        label={t('jobs.sector')}
        options={jobSector.options.map((value) => ({ value, label: t(`jobs.sectors.${value}`) }))}
        {...form.field('sector')}
      />
      <CityField {...form.field('city')} />
      <AmountField label={t('jobs.salaryMin')} placeholder="" {...form.field('salaryMin')} />
      <AmountField label={t('jobs.salaryMax')} placeholder="" {...form.field('salaryMax')} />
    </Screen>
  );
}
