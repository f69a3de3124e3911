import { formatDay } from '@lcs/client/format';
import { links } from '@lcs/contracts/links';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyApplications, useMyJobs } from '../../api/jobs/jobs';
import { FilterChips } from '../../components/common/Chips';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ApplicationTag } from './ApplicationTag';
import { JobRow } from './JobRow';

const VIEWS = ['myPosts', 'myApplications'] as const;

export function MyJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [view, setView] = useState<(typeof VIEWS)[number]>('myPosts');
  const posts = useMyJobs();
  const applications = useMyApplications();
  const options = VIEWS.map((value) => ({ value, label: t(`jobs.${value}`) }));
  const frame = {
    title: t('jobs.mine'),
    controls: <FilterChips options={options} value={view} onChange={setView} />,
  };
  return view === 'myPosts' ? (
    <ListScreen
      {...frame}
      query={posts}
      renderItem={(job) => <JobRow job={job} isMine />}
      add={{ label: t('jobs.post'), onPress: () => openLink(links.newJob()) }}
      empty={{ icon: Briefcase, title: t('jobs.noPosts'), help: t('jobs.noPostsHelp') }}
    />
  ) : (
    <ListScreen
      {...frame}
      query={applications}
      renderItem={({ jobId, jobTitle, status, createdAt }) => (
        <RowCard
          icon={Send}
          title={jobTitle}
          meta={formatDay(createdAt)}
          trailing={<ApplicationTag status={status} />}
          onPress={() => openLink(links.job(jobId))}
        />
      )}
      empty={{ icon: Send, title: t('jobs.noApplications'), help: t('jobs.noApplicationsHelp') }}
    />
  );
}
