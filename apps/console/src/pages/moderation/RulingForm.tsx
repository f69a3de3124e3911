import { useSchemaForm } from '@lcs/client/form';
import { refresh } from '@lcs/client/queries';
import { MODERATION_PATH, ruling } from '@lcs/contracts/api/moderation';
import { REPORT_REASONS, verdict, type Verdict } from '@lcs/contracts/api/reports';
import type { Ground } from '@lcs/contracts/rules/moderation';
import { useEffect, useRef, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useHotkeys } from 'react-hotkeys-hook';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { z } from 'zod';
import { OutcomeBanner } from '../../components/ActionBanners';
import { Button } from '../../components/Button';
import { FormBody, SelectField, TextField } from '../../components/fields';
import { Banner } from '../../components/states';
import { leavesDoubt, readLatest, useOutcome } from '../../components/useOutcome';
import type { moderation } from '../../i18n/moderation';
import { useSession } from '../../shell/session';
import { useShortcut } from './useShortcut';

const KEYS: Record<Verdict, string> = { remove: 'R', restore: 'S' };

/** What each verdict is called here. One with no word is not on offer. */
export type VerdictWords = Record<Verdict, keyof typeof moderation.verdict | undefined>;

interface Draft {
  decision: Verdict | undefined;
  reason: string;
}

/** Rulings begun and not sent, so that a look at another case or page loses nothing. */
const drafts = new Map<string, Draft>();
useSession.subscribe(() => drafts.clear());

interface Props {
  /** The case or appeal that is ruled on. */
  id: string;
  /** Its item, as the audit log knows it. */
  recordId: string;
  words: VerdictWords;
  /** The first that a reporter chose suggests the reason for a removal. */
  grounds: Ground[];
  send: (body: z.output<typeof ruling>) => Promise<unknown>;
  onDone: () => void;
  /** Shown in place of the form, once there is nothing left to decide. */
  instead: ReactNode;
  children?: ReactNode;
  /** More to choose, once there is a verdict. */
  options?: (decision: Verdict) => ReactNode;
}

export function DecidedMeanwhile({ goOn }: { goOn: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="amber"
      action={
        <Button kind="secondary" onClick={goOn}>
          {t('moderation.keys.next')}
        </Button>
      }
    >
      {t('moderation.decidedMeanwhile')}
    </Banner>
  );
}

/** One key chooses the verdict and suggests a reason; Enter confirms it. */
export function RulingForm({
  id,
  recordId,
  words,
  grounds,
  send,
  onDone,
  instead,
  children,
  options,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const reasonInput = useRef<HTMLInputElement>(null);
  const [outcome, doubt] = useOutcome(recordId);
  const form = useSchemaForm({
    schema: ruling,
    initial: drafts.get(id) ?? { decision: undefined, reason: '' },
    async onSubmit(body) {
      const before = await readLatest(recordId);
      doubt(undefined);
      try {
        await send(body);
      } catch (error) {
        if (!leavesDoubt(error)) throw error;
        return doubt(before);
      }
      toast.success(t('common.done'));
      finish();
    },
  });
  function finish(): void {
    drafts.delete(id);
    onDone();
    void refresh(MODERATION_PATH);
  }
  const { decision, reason } = form.values;
  useEffect(() => {
    if (decision) drafts.set(id, { decision, reason });
  }, [id, decision, reason]);

  // Authors read Arabic, whichever language the console is in.
  const inArabic = i18n.getFixedT('ar');
  const stockReasons = REPORT_REASONS.filter((ground) => ground !== 'other').map((ground) => ({
    ground,
    label: t(`moderation.grounds.${ground}`),
    value: inArabic('moderation.breaksRules', { ground: inArabic(`moderation.grounds.${ground}`) }),
  }));
  const suggested: Record<Verdict, string> = {
    remove:
      grounds.flatMap((each) =>
        stockReasons.filter(({ ground }) => ground === (each === 'flood' ? 'spam' : each)),
      )[0]?.value ?? '',
    restore: inArabic('moderation.breaksNoRule'),
  };

  function choose(next: Verdict): void {
    if (!words[next] || instead) return;
    const isOwnWording = ![
      ...stockReasons.map(({ value }) => value),
      suggested.restore,
      '',
    ].includes(reason);
    // The field must be in the page before it can take the focus.
    flushSync(() =>
      form.reset({ decision: next, reason: isOwnWording ? reason : suggested[next] }),
    );
    reasonInput.current?.focus();
    if (!isOwnWording) reasonInput.current?.select();
  }
  useShortcut(KEYS.remove, () => choose('remove'));
  useShortcut(KEYS.restore, () => choose('restore'));
  useHotkeys('escape', () => reasonInput.current?.blur(), { enableOnFormTags: true });

  if (outcome.state === 'recorded')
    return (
      <section className="card stack">
        <OutcomeBanner outcome={outcome} />
        <Button onClick={finish}>{t('moderation.keys.next')}</Button>
      </section>
    );
  // The operator's own decision reaches the socket before its reply does.
  if (instead && !form.isSubmitting && outcome.state !== 'checking') return instead;
  return (
    <section className="card stack" aria-label={t('moderation.decision')}>
      <h2>{t('moderation.decision')}</h2>
      {children}
      <div className="row">
        {verdict.options.map(
          (option) =>
            words[option] && (
              <button
                key={option}
                type="button"
                className="chip"
                aria-pressed={option === decision}
                aria-keyshortcuts={KEYS[option]}
                onClick={() => choose(option)}
              >
                {t(`moderation.verdict.${words[option]}`)}
                <kbd aria-hidden>{KEYS[option]}</kbd>
              </button>
            ),
        )}
      </div>
      <OutcomeBanner outcome={outcome} />
      {decision && (
        <FormBody
          form={form}
          submit={t('moderation.decideAndNext')}
          isHeld={outcome.state === 'checking'}
        >
          {options?.(decision)}
          {decision === 'remove' && (
            <SelectField
              label={t('moderation.stockReason')}
              options={stockReasons}
              value={reason}
              onChange={form.field('reason').onChange}
            />
          )}
          <TextField
            ref={reasonInput}
            label={t('common.reason')}
            hint={t('moderation.reasonHint')}
            {...form.field('reason')}
          />
        </FormBody>
      )}
    </section>
  );
}
