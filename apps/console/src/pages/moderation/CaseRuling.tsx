import { call } from '@lcs/client/call';
import { refresh } from '@lcs/client/queries';
import {
  MODERATION_PATH,
  moderationRoutes,
  type CaseFile,
  type ModerationCase,
} from '@lcs/contracts/api/moderation';
import { batchRoutes } from '@lcs/contracts/api/moderationBatches';
import type { Verdict } from '@lcs/contracts/api/reports';
import {
  ACCOUNTS_TO_FLOOD,
  isAboutPerson,
  TEXT_RULING_DAYS,
} from '@lcs/contracts/rules/moderation';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField, FilterChips } from '../../components/fields';
import { DecidedMeanwhile, RulingForm, type VerdictWords } from './RulingForm';
import { Excerpt, GroundPills } from './summaries';
import { turnOf } from './Workbench';

type Reach = 'one' | 'text' | 'author';

function verdictWords({ targetType, visibility }: CaseFile): VerdictWords {
  if (targetType === 'profile') return { remove: 'ban', restore: 'dismiss' };
  if (targetType === 'driver') return { remove: 'deactivate', restore: 'dismiss' };
  return { remove: 'remove', restore: visibility === 'live' ? 'keep' : 'restore' };
}

function otherCasesOf({ id, targetType, authorCases }: CaseFile): ModerationCase[] {
  if (isAboutPerson(targetType)) return [];
  return authorCases.filter((other) => other.id !== id && !isAboutPerson(other.targetType));
}

/** A common phrase that was reported once, for how it was used, must not take its copies along. */
function isFlood({ grounds, sameText, copies }: CaseFile): boolean {
  return copies.posts > 1 && (grounds.includes('flood') || sameText >= ACCOUNTS_TO_FLOOD);
}

interface Props {
  /** The case as the queue listed it. */
  item: ModerationCase;
  file: CaseFile;
  goOn: () => void;
}

/** Decides a case, alone or with its copies or its author's other cases. */
export function CaseRuling({ item, file, goOn }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, targetType, targetId, revision } = item;
  const [chosen, setReach] = useState<Reach>(isFlood(file) ? 'text' : 'one');
  const [bansAuthors, setBansAuthors] = useState(false);
  const others = otherCasesOf(file);
  const reaches = compact([
    { value: 'one' as const, label: t('moderation.reach.one') },
    file.copies.posts > 1 && {
      value: 'text' as const,
      label: t('moderation.reach.text', file.copies),
    },
    others.length > 0 && {
      value: 'author' as const,
      label: t('moderation.reach.author', { cases: others.length + 1 }),
    },
  ]);
  const reach = reaches.some(({ value }) => value === chosen) ? chosen : 'one';

  async function send(ruling: { decision: Verdict; reason: string }): Promise<unknown> {
    const [params, body] = [{ id }, { ...ruling, revision }];
    if (reach === 'one')
      return call(moderationRoutes.decide, { params: { targetType, targetId }, body });
    if (reach === 'text')
      await call(batchRoutes.decideText, { params, body: { ...body, bansAuthors } });
    else
      await call(batchRoutes.decideAuthor, {
        params,
        body: { ...body, caseIds: others.map((other) => other.id) },
      });
    // The next case must not be one that this has just decided.
    return refresh(MODERATION_PATH);
  }

  return (
    <RulingForm
      id={turnOf(item)}
      recordId={targetId}
      words={verdictWords(file)}
      grounds={file.grounds}
      instead={file.revision !== revision && <DecidedMeanwhile goOn={goOn} />}
      onDone={goOn}
      send={send}
      options={(decision) =>
        reach === 'text' && (
          <>
            <small>{t(`moderation.textEffect.${decision}`, { days: TEXT_RULING_DAYS })}</small>
            {decision === 'remove' && (
              <CheckField
                label={t('moderation.bansAuthors', file.copies)}
                value={bansAuthors}
                onChange={setBansAuthors}
              />
            )}
          </>
        )
      }
    >
      {reaches.length > 1 && (
        <div className="stack" role="group" aria-label={t('moderation.reach.title')}>
          <small>{t('moderation.reach.title')}</small>
          <FilterChips<Reach> options={reaches} value={reach} onChange={setReach} />
          {reach === 'author' && (
            <ul className="history">
              {others.map((other) => (
                <li key={other.id}>
                  <GroundPills item={other} />
                  <Excerpt item={other} />
                </li>
              ))}
            </ul>
          )}
          <small>{t('moderation.reach.verdict')}</small>
        </div>
      )}
    </RulingForm>
  );
}
