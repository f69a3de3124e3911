import { call } from '@lcs/client/call';
import { formatWhen, metaLine } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import type { TargetType } from '@lcs/contracts/api/content';
import {
  CLAIM_SEC,
  moderationRoutes,
  type CaseFile,
  type ModerationCase,
} from '@lcs/contracts/api/moderation';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields';
import { operatorName } from '../../components/people';
import { CaseView } from './CaseView';
import { DecidedMeanwhile, RulingForm, type VerdictWords } from './RulingForm';
import { Excerpt, GroundPills, useTargetOptions } from './summaries';
import { turnOf, Workbench } from './Workbench';

function CaseRow({ item }: { item: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <GroundPills item={item} most={1} />
      <Excerpt item={item} />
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

function verdictWords({ targetType, visibility }: CaseFile): VerdictWords {
  if (targetType === 'profile') return { remove: 'ban', restore: 'dismiss' };
  if (targetType === 'driver') return { remove: 'deactivate', restore: 'dismiss' };
  return { remove: 'remove', restore: visibility === 'live' ? 'keep' : 'restore' };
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
  const { id, targetType, targetId, revision } = item;
  useClaim(id);
  return (
    <CaseView caseId={id}>
      {(file) => (
        <RulingForm
          id={turnOf(item)}
          words={verdictWords(file)}
          grounds={file.grounds}
          instead={file.revision !== revision && <DecidedMeanwhile goOn={goOn} />}
          onDone={goOn}
          send={(ruling) =>
            call(moderationRoutes.decide, {
              params: { targetType, targetId },
              body: { ...ruling, revision },
            })
          }
        />
      )}
    </CaseView>
  );
}

export function Queue(): ReactNode {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState<TargetType>();
  const query = usePages(moderationRoutes.queue, targetType && { query: { targetType } });
  const kinds = useTargetOptions();
  return (
    <Workbench
      key={targetType}
      query={query}
      filter={
        <SelectField
          label={t('moderation.kind')}
          options={[{ value: undefined, label: t('common.all') }, ...kinds]}
          value={targetType}
          onChange={setTargetType}
        />
      }
      row={(item) => <CaseRow item={item} />}
    >
      {(item, goOn) => <OpenCase item={item} goOn={goOn} />}
    </Workbench>
  );
}
