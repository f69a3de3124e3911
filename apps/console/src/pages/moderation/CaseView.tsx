import { useRecord } from '@lcs/client/queries';
import { moderationRoutes, type CaseFile } from '@lcs/contracts/api/moderation';
import { isSanction } from '@lcs/contracts/rules/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { operatorName } from '../../components/people';
import { Pill } from '../../components/Pill';
import { Banner, Loaded } from '../../components/states';
import { CaseNotes } from './CaseNotes';
import { VideoEvidence } from './Copies';
import { EvidenceView } from './EvidenceView';
import { AuthorRecord, Decisions, Reports } from './histories';
import { GroundPills } from './summaries';
import { Surroundings } from './Surroundings';

function Item({ file }: { file: CaseFile }): ReactNode {
  const { t } = useTranslation();
  const { text, currentText, matchedWords, evidence, reviewer } = file;
  return (
    <section className="card stack">
      <header className="row spread">
        <h2>{t(`moderation.targets.${file.targetType}`)}</h2>
        <GroundPills item={file} />
      </header>
      {reviewer && (
        <Banner tone="amber">{t('moderation.reading', { name: operatorName(reviewer) })}</Banner>
      )}
      {currentText === null && <Banner>{t('moderation.deleted')}</Banner>}
      {text && <blockquote dir="auto">{text}</blockquote>}
      {currentText && currentText !== text && (
        <>
          <small>{t('moderation.editedTo')}</small>
          <blockquote dir="auto">{currentText}</blockquote>
        </>
      )}
      {matchedWords.length > 0 && (
        <small className="row">
          {t('moderation.matchedWords')}
          {matchedWords.map((word) => (
            <Pill key={word} tone="amber">
              {word}
            </Pill>
          ))}
        </small>
      )}
      {evidence.length > 0 &&
        (file.targetType === 'video' ? (
          <VideoEvidence file={file} />
        ) : (
          <EvidenceView files={evidence} />
        ))}
    </section>
  );
}

interface Props {
  caseId: string;
  /** In the queue: opens the next case. */
  goOn?: () => void;
  /** The form that decides it. */
  children?: (file: CaseFile) => ReactNode;
}

/** Everything an operator needs to judge one item. */
export function CaseView({ caseId, goOn, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useRecord(moderationRoutes.case, { params: { id: caseId } })}>
      {(file) => (
        <div className="case">
          <div className="stack">
            {isSanction(file.targetType) ? (
              <h2 className="card">{t(`moderation.targets.${file.targetType}`)}</h2>
            ) : (
              <Item file={file} />
            )}
            {file.surroundings && <Surroundings {...file.surroundings} />}
          </div>
          <div className="stack">
            {children?.(file)}
            {file.reports.length > 0 && <Reports reports={file.reports} />}
            <AuthorRecord file={file} goOn={goOn} />
            <CaseNotes file={file} goOn={goOn} />
            {file.decisions.length > 0 && (
              <section className="card stack">
                <h2>{t('moderation.earlierDecisions')}</h2>
                <Decisions decisions={file.decisions} />
              </section>
            )}
          </div>
        </div>
      )}
    </Loaded>
  );
}
