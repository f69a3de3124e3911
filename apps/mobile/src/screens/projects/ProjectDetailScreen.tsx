import { formatMoney, formatWhen } from '@lcs/client/format';
import type { Status } from '@lcs/client/statuses';
import type { Tone } from '@lcs/client/tokens';
import { useServerNow } from '@lcs/client/useNow';
import { projectRoutes, type Project } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { isOpenForSubscription, isProposal, sharesLeft } from '@lcs/contracts/rules/shares';
import type { StaticScreenProps } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROJECTS } from '../../api/posts/outdated';
import { withdraw } from '../../api/posts/withdraw';
import { useProject } from '../../api/projects/projects';
import { Banner } from '../../components/common/Banner';
import { Card, Fact } from '../../components/common/Card';
import { PostScreen } from '../../components/post/PostScreen';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { shareFigures, sharesText } from './project.model';
import { FundingProgress } from './ProjectRow';
import { SubscribeButton } from './SubscribeButton';

/** Every other stage is a setback. */
const STAGE_TONES: Partial<Record<Status, Tone>> = {
  draft: 'blue',
  funding: 'blue',
  funded: 'blue',
  released: 'green',
};

function ProjectFacts({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const me = useMe();
  const { status, outcome, reason, myShares } = project;
  const isMine = project.ownerId === me.id;
  const hasSharesToSell = status === 'draft' || status === 'funding';
  const stage = outcome ?? (project.visibility === 'live' ? status : project.visibility);
  // `PostScreen` has told the owner that it is out of sight, which leaves only the money to explain.
  const isTold = isMine && stage === project.visibility;
  const stageText = isTold
    ? project.soldShares > 0 && t(`projects.moneyWhen.${stage}`)
    : t(`projects.stages.${stage}`, { reason });
  const mustVerify = isMine && !outcome && me.kycStatus === 'none';
  return (
    <>
      <Banner tone={STAGE_TONES[stage] ?? 'amber'} text={stageText} />
      <Card title={t('projects.funding')} icon={Sprout}>
        <FundingProgress project={project} />
        {hasSharesToSell && (
          <>
            <Fact
              label={t('projects.sharesLeft')}
              value={t('projects.leftOf', {
                left: shareFigures(sharesLeft(project)),
                total: shareFigures(project.totalShares),
              })}
            />
            <Fact label={t('projects.closesAt')} value={formatWhen(project.closesAt)} />
          </>
        )}
        {myShares > 0 && <Fact label={t('projects.youBought')} value={sharesText(t, myShares)} />}
        <Fact total label={t('projects.sharePrice')} value={formatMoney(project.sharePrice)} />
      </Card>
      <Banner
        tone="amber"
        text={mustVerify && t('projects.verifyFirst')}
        action={{ label: t('projects.verify'), onPress: () => openLink(links.verification()) }}
      />
    </>
  );
}

export function ProjectDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const now = new Date(useServerNow(MINUTE_MS));
  const query = useProject(route.params.id);
  const data = query.data && {
    ...query.data,
    title: query.data.title || t('projects.removedTitle'),
  };
  return (
    <PostScreen
      title={t('projects.project')}
      targetType="project"
      query={{ ...query, data }}
      partsOf={(project, myId) => ({
        author: project.owner,
        authorRole: t('projects.owner'),
        status: project.outcome ?? project.status,
        facts: <ProjectFacts project={project} />,
        ownership: isProposal(project)
          ? {
              editLink: links.editProject(project.id),
              deleteQuestion: {
                title: t('projects.withdraw'),
                message: t('projects.withdrawWarning'),
              },
              onDelete: () => withdraw(projectRoutes.remove, project.id, ...PROJECTS),
            }
          : undefined,
        footer: project.ownerId !== myId && isOpenForSubscription(project, now) && (
          <SubscribeButton project={project} />
        ),
      })}
    />
  );
}
