import { formatWhen, personName } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { Table } from '../../components/Table';
import { Note, Written } from '../../components/text';
import { RemoveByLinkButton, ReverseButton } from './actions';
import { DecidedBy, DecisionPills, Excerpt } from './summaries';

export function DecisionLog(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div className="row">
        <RemoveByLinkButton />
      </div>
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
                <Written tone="muted">{personName(made.author)}</Written>
              </>
            ),
          ],
          [t('moderation.decision'), (made) => <DecisionPills made={made} />],
          [t('common.reason'), (made) => <Written>{made.reason}</Written>],
          [
            t('moderation.operator'),
            (made) => (
              <>
                <DecidedBy made={made} />
                <Note>{formatWhen(made.createdAt)}</Note>
              </>
            ),
          ],
        ]}
        actions={(made) => made.isLatest && <ReverseButton made={made} />}
      />
    </>
  );
}
