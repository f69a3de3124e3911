import { formatWhen } from '@lcs/client/format';
import { usePages, type PagedQuery } from '@lcs/client/queries';
import {
  projectQueue,
  staffProjectRoutes,
  type ProjectQueue,
  type StaffProject,
} from '@lcs/contracts/api/projects';
import { fundingGoal, moneyRaised } from '@lcs/contracts/rules/shares';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/fields';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { UserLink } from '../oversight/parts';
import { ProjectActions } from './ProjectActions';

function useQueue(queue: ProjectQueue): PagedQuery<StaffProject> {
  return usePages(staffProjectRoutes.list, { query: { queue } });
}

export function ProjectsBadge(): ReactNode {
  const queues = [useQueue('draft'), useQueue('funded')];
  const data = queues.flatMap((queue) => queue.data ?? []);
  return <WaitingCount query={{ data, hasNextPage: queues.some((queue) => queue.hasNextPage) }} />;
}

function Proposal({
  project: { title, description, reason },
}: {
  project: StaffProject;
}): ReactNode {
  return (
    <div style={{ maxWidth: '26rem', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      <strong dir="auto">{title}</strong>
      <div className="muted" dir="auto">
        {reason ?? description}
      </div>
    </div>
  );
}

function Funding({ project }: { project: StaffProject }): ReactNode {
  const { t } = useTranslation();
  const { soldShares: sold, totalShares: total, sharePrice: price } = project;
  return (
    <>
      <div>
        {t('commerce.raised', { raised: moneyRaised(project), goal: fundingGoal(project) })}
      </div>
      <div className="muted">{t('commerce.shares', { sold, total, price })}</div>
    </>
  );
}

export function ProjectsPage(): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ProjectQueue>('draft');
  const options = projectQueue.options.map((value) => ({
    value,
    label: t(`commerce.queues.${value}`),
  }));
  return (
    <>
      <FilterChips options={options} value={queue} onChange={setQueue} />
      <Table
        query={useQueue(queue)}
        columns={[
          [t('commerce.project'), (project) => <Proposal project={project} />],
          [
            t('commerce.owner'),
            ({ owner, isOwnerVerified }) => (
              <>
                <div>
                  <UserLink person={owner} />
                </div>
                <StatusTag status={isOwnerVerified ? 'verified' : 'none'} />
              </>
            ),
          ],
          [t('commerce.funding'), (project) => <Funding project={project} />],
          [t('commerce.closesAt'), ({ closesAt }) => formatWhen(closesAt)],
          [
            t('common.status'),
            ({ visibility, outcome, status }) => (
              <StatusTag status={outcome ?? (visibility === 'live' ? status : visibility)} />
            ),
          ],
        ]}
        actions={(project) => <ProjectActions project={project} />}
      />
    </>
  );
}
