import { call } from '@lcs/client/call';
import { formatWhen, personName } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { moderationRoutes, ruling, type LoggedDecision } from '@lcs/contracts/api/moderation';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { ReasonButton } from '../../components/ActionButton';
import { Table } from '../../components/Table';
import { DecidedBy, DecisionPills, Excerpt } from './summaries';

function ReverseButton({ made }: { made: LoggedDecision }): ReactNode {
  const { t } = useTranslation();
  const { targetType, targetId, revision } = made;
  const decision = made.decision === 'remove' ? 'restore' : 'remove';
  return (
    <ReasonButton
      kind="secondary"
      icon={Undo2}
      label={t('moderation.reverse')}
      summary={
        <>
          <Excerpt item={made} />
          {t(`moderation.reverseEffect.${made.decision}`)}
        </>
      }
      schema={ruling.pick({ reason: true })}
      onSubmit={({ reason }) =>
        call(moderationRoutes.decide, {
          params: { targetType, targetId },
          body: { decision, reason, revision },
        })
      }
    />
  );
}

export function DecisionLog(): ReactNode {
  const { t } = useTranslation();
  return (
    <Table
      query={usePages(moderationRoutes.log)}
      empty={t('moderation.noDecisions')}
      columns={[
        [
          t('moderation.item'),
          (made) => (
            <>
              <Link href={`/cases/${made.caseId}`}>
                <Excerpt item={made} />
              </Link>
              <small>{personName(made.author)}</small>
            </>
          ),
        ],
        [t('moderation.decision'), (made) => <DecisionPills made={made} />],
        [t('common.reason'), (made) => <bdi>{made.reason}</bdi>],
        [t('moderation.operator'), (made) => <DecidedBy made={made} />],
        [t('common.when'), (made) => formatWhen(made.createdAt)],
      ]}
      actions={(made) => made.isLatest && <ReverseButton made={made} />}
    />
  );
}
