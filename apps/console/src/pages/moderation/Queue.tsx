import { call } from '@lcs/client/call';
import { formatWhen, metaLine } from '@lcs/client/format';
import {
  CLAIM_SEC,
  moderationRoutes,
  type ModerationCase,
  type QueueFilter,
} from '@lcs/contracts/api/moderation';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { operatorName } from '../../components/people';
import { useList } from '../../components/useList';
import { useOperator } from '../../shell/session';
import { CaseRuling } from './CaseRuling';
import { CaseView } from './CaseView';
import { BacklogFigures, QueueFilters } from './QueueFilters';
import { Excerpt, GroundPills, PassedLine } from './summaries';
import { Workbench } from './Workbench';

function CaseRow({ item }: { item: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <GroundPills item={item} most={1} />
      <Excerpt item={item} />
      {(item.sameText > 1 || item.sameAuthor > 1) && (
        <strong>
          {metaLine(
            item.sameText > 1 && t('moderation.sameText', { cases: item.sameText }),
            item.sameAuthor > 1 && t('moderation.sameAuthor', { cases: item.sameAuthor }),
          )}
        </strong>
      )}
      <PassedLine item={item} />
      <small>
        {metaLine(
          item.openReports > 0 && t('moderation.reportCount', { count: item.openReports }),
          item.openedAt && formatWhen(item.openedAt),
          item.reviewer && t('moderation.reading', { name: operatorName(item.reviewer) }),
        )}
      </small>
    </>
  );
}

/** The claim only steers colleagues elsewhere, so a failed one is not worth a message. */
function useClaim(id: string): void {
  useEffect(() => {
    const claim = (): void => {
      // Nobody is reading a tab that is out of sight.
      if (!document.hidden) call(moderationRoutes.claim, { params: { id } }).catch(() => undefined);
    };
    claim();
    const timer = setInterval(claim, (CLAIM_SEC * SECOND_MS) / 2);
    return () => clearInterval(timer);
  }, [id]);
}

function OpenCase({ item, goOn }: { item: ModerationCase; goOn: () => void }): ReactNode {
  useClaim(item.id);
  return (
    <CaseView caseId={item.id} goOn={goOn}>
      {(file) => <CaseRuling item={item} file={file} goOn={goOn} />}
    </CaseView>
  );
}

export function Queue(): ReactNode {
  const { t } = useTranslation();
  const myId = useOperator()?.id;
  const [filter, setFilter] = useState<QueueFilter>({ groupBy: 'text' });
  const query = useList(moderationRoutes.queue, { query: filter });
  return (
    <>
      <BacklogFigures />
      <QueueFilters filter={filter} onChange={setFilter} />
      <Workbench
        key={JSON.stringify(filter)}
        query={query}
        heading={
          Boolean(query.total) && <small>{t('moderation.listed', { total: query.total })}</small>
        }
        isForOthers={({ reviewer, passedBy, passedTo }) =>
          reviewer !== null || passedBy?.id === myId || (passedTo !== null && passedTo.id !== myId)
        }
        row={(item) => <CaseRow item={item} />}
      >
        {(item, goOn) => <OpenCase item={item} goOn={goOn} />}
      </Workbench>
    </>
  );
}
