import { call } from '@lcs/client/call';
import { formatWhen, personName } from '@lcs/client/format';
import { moderationRoutes, type LoggedDecision } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/states';
import { useList } from '../../components/useList';
import { useOperator } from '../../shell/session';
import { CaseView } from './CaseView';
import { DecidedMeanwhile, RulingForm } from './RulingForm';
import { Excerpt } from './summaries';
import { Workbench } from './Workbench';

function OpenAppeal({ appeal, goOn }: { appeal: LoggedDecision; goOn: () => void }): ReactNode {
  const { t } = useTranslation();
  const me = useOperator();
  const isMine = me !== undefined && me.id === appeal.operator?.id;
  return (
    <CaseView caseId={appeal.caseId}>
      {({ decisions, reports }) => (
        <RulingForm
          id={appeal.id}
          recordId={appeal.targetId}
          words={{ remove: isMine ? undefined : 'reject', restore: 'grant' }}
          grounds={reports.map((report) => report.reason)}
          instead={
            decisions.some(
              ({ id, appealStatus }) =>
                id === appeal.id && (appealStatus === 'granted' || appealStatus === 'rejected'),
            ) && <DecidedMeanwhile goOn={goOn} />
          }
          onDone={goOn}
          send={(body) => call(moderationRoutes.answerAppeal, { params: { id: appeal.id }, body })}
        >
          <small>{t('moderation.authorSays')}</small>
          <blockquote dir="auto">{appeal.appealText}</blockquote>
          {isMine && <Banner tone="amber">{t('moderation.needsColleague')}</Banner>}
        </RulingForm>
      )}
    </CaseView>
  );
}

export function Appeals(): ReactNode {
  return (
    <Workbench
      query={useList(moderationRoutes.appeals)}
      row={(appeal) => (
        <>
          <Excerpt item={appeal} />
          <small className="written">{personName(appeal.author)}</small>
          <small>{appeal.appealedAt && formatWhen(appeal.appealedAt)}</small>
        </>
      )}
    >
      {(appeal, goOn) => <OpenAppeal appeal={appeal} goOn={goOn} />}
    </Workbench>
  );
}
