import { call } from '@lcs/client/call';
import { jobForm, jobKind, jobRoutes, jobSector, type JobPost } from '@lcs/contracts/api/jobs';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../api/jobs/jobs';
import { JOBS } from '../../api/posts/outdated';
import { AmountField, typedOrBlank } from '../../components/forms/AmountField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { PostFields } from '../../components/post/PostFields';
import { EditScreen, PostFormScreen } from '../../components/post/PostFormScreen';
import { usePostForm } from '../../components/post/usePostForm';
import { useBrowsedCity } from '../../context/session';
import { backTo, replaceWith } from '../../utils/stackActions';

function JobForm({ job }: { job?: JobPost }): ReactNode {
  const { t } = useTranslation();
  const city = useBrowsedCity();
  const form = usePostForm({
    name: 'job',
    id: job?.id,
    schema: jobForm,
    initial: {
      kind: job?.kind ?? 'need',
      sector: job?.sector ?? 'private',
      title: job?.title ?? '',
      description: job?.description ?? '',
      city: job?.city ?? city,
      salaryMin: typedOrBlank(job?.salaryMin),
      salaryMax: typedOrBlank(job?.salaryMax),
    },
    create: (body) => call(jobRoutes.create, { body }),
    edit: (input) => call(jobRoutes.edit, input),
    outdates: JOBS,
    show: ({ id }) => (job ? backTo : replaceWith)('JobDetail', { id }),
  });
  const { kind } = form.values;
  return (
    <PostFormScreen title={t('jobs.post')} form={form}>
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
    </PostFormScreen>
  );
}

export function NewJobScreen(): ReactNode {
  return <JobForm />;
}

export function EditJobScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <EditScreen query={useJob(route.params.id)}>{(job) => <JobForm job={job} />}</EditScreen>;
}
