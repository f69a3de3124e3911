import { useSchemaForm, type Form, type FormSettings } from '@lcs/client/form';
import { refresh } from '@lcs/client/queries';
import { isRefusal } from '@lcs/contracts/refusal';
import type { Route } from '@lcs/contracts/route';
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { z } from 'zod';
import { create } from 'zustand';
import { useSession } from '../shell/session';
import { LastDeed, OutcomeBanner } from './ActionBanners';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { FormBody } from './fields';
import { Banner } from './states';
import { useFreshFigures } from './useFreshFigures';
import { leavesDoubt, readLatest, useOutcome } from './useOutcome';

const CONFLICT = 409;

/** Its `onSubmit` may resolve to a text, which is shown as a warning in place of "Done". */
export interface Action<Values, Schema extends z.ZodType>
  extends FormSettings<Values, Schema>, Pick<ButtonProps, 'kind' | 'icon'> {
  label: string;
  /** The dialog's heading, where the label says too little. */
  title?: string;
  /** Says what is about to happen, and to whom. If its words change, the operator must read again. */
  summary?: ReactNode;
  /** The action's target in the audit log. In a table it is the row's id, unless given. */
  recordId?: string;
  /** The button is hidden from desks that may not make this call. */
  route?: Pick<Route, 'desks'>;
  children?: (form: Form<Values>) => ReactNode;
}

export const RowId = createContext<string | undefined>(undefined);

interface Opened {
  openerId?: string;
  dialog?: ReactNode;
  /** Its button has left the page: the case has moved on, or only moved down the list. */
  isOutdated?: boolean;
}

const useOpened = create<Opened>(() => ({}));
useSession.subscribe(() => useOpened.setState({}, true));

function changeIfOpenedBy(openerId: string, change: Opened): void {
  if (useOpened.getState().openerId === openerId) useOpened.setState(change);
}

function ActionDialog<Values extends object, Schema extends z.ZodType>({
  action: { label, title = label, summary, recordId, kind, schema, initial, onSubmit, children },
  onClose,
}: {
  action: Action<Values, Schema>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const summaryBox = useRef<HTMLDivElement>(null);
  const figures = useFreshFigures(summaryBox, initial);
  const [outcome, doubt] = useOutcome(recordId);
  const [hasClashed, setClashed] = useState(false);
  const form = useSchemaForm({
    schema,
    initial,
    async onSubmit(body) {
      const [before, stillStand] = await Promise.all([readLatest(recordId), figures.stillStand()]);
      if (!stillStand || useOpened.getState().isOutdated) return;
      doubt(undefined);
      try {
        const warning = await onSubmit(body);
        if (typeof warning === 'string') toast.warning(warning);
        else toast.success(t('common.done'));
        onClose();
      } catch (error) {
        setClashed(isRefusal(error) && error.status === CONFLICT);
        if (!leavesDoubt(error)) throw error;
        doubt(before);
      } finally {
        void refresh('/');
      }
    },
  });
  const [typed, saved] = [JSON.stringify(form.values), JSON.stringify(initial)];
  const hasTyping = typed !== saved;
  const lastSaved = useRef(saved);
  // An entry that a colleague has just edited opens with their values.
  useEffect(() => {
    if (saved !== lastSaved.current && typed === lastSaved.current) form.reset(initial);
    lastSaved.current = saved;
  });

  const isRecorded = outcome.state === 'recorded';
  const isSettling = form.isSubmitting || isRecorded || outcome.state === 'checking';
  // The operator's own decision reaches the socket before its reply does.
  const isOutdated = useOpened((opened) => opened.isOutdated) && !isSettling;
  const mustReread = figures.isChanged && !isSettling && !isOutdated;
  return (
    <Dialog title={title} hasTyping={hasTyping && !isRecorded} onClose={onClose}>
      {summary && (
        <div ref={summaryBox} className="stack" aria-busy={figures.isLoading}>
          {summary}
        </div>
      )}
      <OutcomeBanner outcome={outcome} />
      {isOutdated && <Banner tone="amber">{t('common.changedMeanwhile')}</Banner>}
      {(isOutdated || hasClashed) && !isRecorded && recordId && <LastDeed recordId={recordId} />}
      {mustReread && (
        <Banner
          tone="amber"
          action={
            <Button kind="secondary" onClick={figures.accept}>
              {t('common.haveRead')}
            </Button>
          }
        >
          {t('common.figuresChanged')}
        </Banner>
      )}
      {/* With no fields there is nothing to lose by looking again. */}
      {!isRecorded && (children || !isOutdated) && (
        <FormBody
          form={form}
          submit={t('common.confirm')}
          kind={kind === 'caution' ? kind : 'primary'}
          isHeld={isOutdated || mustReread || outcome.state === 'checking'}
        >
          {children?.(form)}
        </FormBody>
      )}
    </Dialog>
  );
}

/**
 * Returns a function that opens the action. The dialog follows its button, so that it shows fresh
 * figures, and outlasts it, so that a list which changes behind it takes no typing away.
 */
export function useOpener<Values extends object, Schema extends z.ZodType>(
  action: Action<Values, Schema>,
): () => void {
  const rowId = use(RowId);
  const recordId = action.recordId ?? rowId;
  // A button that is reused for another record counts as another button.
  const openerId = `${useId()}:${recordId}`;
  useEffect(() => {
    // The button also leaves at the end of a shift, and comes back with the next.
    changeIfOpenedBy(openerId, { isOutdated: false });
    return () => changeIfOpenedBy(openerId, { isOutdated: true });
  }, [openerId]);
  const close = (): void => {
    if (useOpened.getState().openerId === openerId) useOpened.setState({}, true);
  };
  const dialog = <ActionDialog key={openerId} action={{ ...action, recordId }} onClose={close} />;
  useLayoutEffect(() => changeIfOpenedBy(openerId, { dialog }));
  return () => useOpened.setState({ openerId, dialog }, true);
}

/** Where the open action's dialog is drawn. */
export function OpenAction(): ReactNode {
  return useOpened((opened) => opened.dialog);
}
