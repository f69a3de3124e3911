import { call } from '@lcs/client/call';
import { formatMoney } from '@lcs/client/format';
import { projectForm, projectRoutes, type Project } from '@lcs/contracts/api/projects';
import { typedAmount, typedCount } from '@lcs/contracts/fields';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { fundingGoal } from '@lcs/contracts/rules/shares';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROJECTS } from '../../api/posts/outdated';
import { useProject } from '../../api/projects/projects';
import { Banner } from '../../components/common/Banner';
import { Fact } from '../../components/common/Card';
import { AmountField, typedOrBlank } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { TextField } from '../../components/forms/TextField';
import { PostFields } from '../../components/post/PostFields';
import { EditScreen, PostFormScreen } from '../../components/post/PostFormScreen';
import { usePostForm } from '../../components/post/usePostForm';
import { backTo, replaceWith } from '../../utils/stackActions';

function ProjectForm({ project }: { project?: Project }): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm({
    name: 'project',
    id: project?.id,
    schema: projectForm,
    initial: {
      title: project?.title ?? '',
      description: project?.description ?? '',
      sharePrice: typedOrBlank(project?.sharePrice),
      totalShares: String(project?.totalShares ?? ''),
      closesAt: project?.closesAt ?? '',
    },
    create: (body) => call(projectRoutes.create, { body }),
    edit: (input) => call(projectRoutes.edit, input),
    outdates: PROJECTS,
    show: ({ id }) => (project ? backTo : replaceWith)('ProjectDetail', { id }),
  });
  const sharePrice = typedAmount.safeParse(form.values.sharePrice).data ?? 0;
  const totalShares = typedCount.safeParse(form.values.totalShares).data ?? 0;
  return (
    <PostFormScreen
      title={t('projects.propose')}
      submitLabel={t('projects.sendForReview')}
      form={form}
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
          sharePrice > DAILY_LIMIT.unverified && t('projects.priceOverLimit', { ...DAILY_LIMIT })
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
        value={formatMoney(fundingGoal({ sharePrice, totalShares }))}
      />
      <DateField
        mode="datetime"
        label={t('projects.closesAt')}
        min={new Date()}
        {...form.field('closesAt')}
      />
    </PostFormScreen>
  );
}

export function NewProjectScreen(): ReactNode {
  return <ProjectForm />;
}

export function EditProjectScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <EditScreen query={useProject(route.params.id)}>
      {(project) => <ProjectForm project={project} />}
    </EditScreen>
  );
}
