import { personName } from '@lcs/client/format';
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
import { UserLink } from '../../components/people';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Note, Written } from '../../components/text';
import { useList, type List } from '../../components/useList';
import { ProjectActions } from './ProjectActions';

function useQueue(queue: ProjectQueue): List<StaffProject> {
  return useList(staffProjectRoutes.list, { query: { queue } });
}

export function ProjectsBadge(): ReactNode {
  return <WaitingCount queues={[useQueue('draft'), useQueue('funded')]} />;
}

/** A proposal under review is read whole. Later, its description only takes up room. */
function Proposal({ project }: { project: StaffProject }): ReactNode {
  const { title, description, status } = project;
  return (
    <>
      <Written tone="strong">{title}</Written>
      {status === 'draft' ? (
        <Written tone="muted">{description}</Written>
      ) : (
        <bdi className="muted excerpt">{description}</bdi>
      )}
    </>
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
      <Note>{t('commerce.shares', { sold, total, price })}</Note>
      <Note>{t('commerce.closes', { closesAt: project.closesAt })}</Note>
    </>
  );
}

export function ProjectsPage(): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ProjectQueue>('draft');
  const waiting = { draft: useQueue('draft'), funded: useQueue('funded') };
  const options = projectQueue.options.map((value) => ({
    value,
    label: t(`commerce.queues.${value}`),
    badge: (value === 'draft' || value === 'funded') && <WaitingCount queues={[waiting[value]]} />,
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
          [
            t('common.status'),
            ({ visibility, outcome, status, reason }) => (
              <>
                <StatusTag status={outcome ?? (visibility === 'live' ? status : visibility)} />
                <Written tone="muted">{reason}</Written>
              </>
            ),
          ],
        ]}
        sheet={{
          name: 'projects',
          columns: [
            [t('commerce.project'), ({ title }) => title],
            [t('commerce.owner'), ({ owner }) => personName(owner)],
            [t('commerce.funding'), (project) => ({ amount: moneyRaised(project) })],
          ],
        }}
        actions={queue === 'ended' ? undefined : (project) => <ProjectActions project={project} />}
      />
    </>
  );
}
