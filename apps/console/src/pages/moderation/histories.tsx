import { formatDate, formatWhen } from '@lcs/client/format';
import type { CaseFile, LoggedDecision } from '@lcs/contracts/api/moderation';
import { STRIKES_TO_SUSPEND } from '@lcs/contracts/rules/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { UserLink } from '../../components/people';
import { Pill, StatusTag } from '../../components/Pill';
import { Written } from '../../components/text';
import { AuthorActions } from './AuthorActions';
import { DecidedBy, DecisionPills, Excerpt, GroundPill } from './summaries';

export function Reports({ reports }: Pick<CaseFile, 'reports'>): ReactNode {
  const { t } = useTranslation();
  return (
    <section className="card stack">
      <h2>{t('moderation.reports')}</h2>
      <ul className="history">
        {reports.map(({ id, reporter, reason, note, outcome, upheld, dismissed, ...report }) => (
          <li key={id}>
            <div className="row">
              <UserLink person={reporter} />
              <GroundPill ground={reason} />
              {outcome && <Pill tone="grey">{t(`moderation.outcome.${outcome}`)}</Pill>}
              {!report.isCounted && !outcome && (
                <Pill tone="blue">{t('moderation.notCounted')}</Pill>
              )}
            </div>
            {note && <blockquote dir="auto">{note}</blockquote>}
            <small>
              {formatWhen(report.createdAt)} ·{' '}
              {t('moderation.reporterRecord', { upheld, dismissed })}
            </small>
          </li>
        ))}
      </ul>
    </section>
  );
}

export function Decisions({
  decisions,
  withItems,
}: {
  decisions: LoggedDecision[];
  withItems?: boolean;
}): ReactNode {
  return (
    <ul className="history">
      {decisions.map((made) => (
        <li key={made.id}>
          <DecisionPills made={made} />
          {withItems && (
            <Link href={`/cases/${made.caseId}`}>
              <Excerpt item={made} />
            </Link>
          )}
          <Written>{made.reason}</Written>
          {!withItems && made.appealAnswer && (
            <>
              <blockquote dir="auto">{made.appealText}</blockquote>
              <Written>{made.appealAnswer}</Written>
            </>
          )}
          <small>
            <DecidedBy made={made} /> · {formatWhen(made.createdAt)}
          </small>
        </li>
      ))}
    </ul>
  );
}

export function AuthorRecord({ file, goOn }: { file: CaseFile; goOn?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { strikes, isBanned, suspendedUntil, joinedAt, isVerified } = file.authorStanding;
  return (
    <section className="card stack">
      <h2>{t('moderation.author')}</h2>
      <div className="row">
        <UserLink person={file.author} />
        <small>{t('moderation.joined', { date: formatDate(joinedAt) })}</small>
      </div>
      <div className="row">
        <StatusTag status={isVerified ? 'verified' : 'none'} />
        <Pill tone={strikes > 0 ? 'amber' : 'grey'}>
          {t('moderation.strikes', { strikes, most: STRIKES_TO_SUSPEND })}
        </Pill>
        {isBanned && <Pill tone="red">{t('moderation.banned')}</Pill>}
        {suspendedUntil && (
          <Pill tone="red">{t('moderation.suspended', { until: suspendedUntil })}</Pill>
        )}
      </div>
      {file.authorDecisions.length > 0 ? (
        <Decisions withItems decisions={file.authorDecisions} />
      ) : (
        <small>{t('moderation.cleanRecord')}</small>
      )}
      {!isBanned && <AuthorActions file={file} goOn={goOn} />}
    </section>
  );
}
