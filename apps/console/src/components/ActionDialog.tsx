import { useSchemaForm, type Form, type FormSettings } from '@lcs/client/form';
import { refresh } from '@lcs/client/queries';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { z } from 'zod';
import { create } from 'zustand';
import { useSession } from '../shell/session';
import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { FormBody } from './fields';
import { Banner } from './states';

/** Its `onSubmit` may resolve to a text, which is shown as a warning in place of "Done". */
export interface Action<Values, Schema extends z.ZodType>
  extends FormSettings<Values, Schema>, Pick<ButtonProps, 'kind' | 'icon'> {
  label: string;
  /** The dialog's heading, where the label says too little. */
  title?: string;
  /** Says what is about to happen, and to whom. */
  summary?: ReactNode;
  children?: (form: Form<Values>) => ReactNode;
}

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
  action: { label, title = label, summary, kind, schema, initial, onSubmit, children },
  onClose,
}: {
  action: Action<Values, Schema>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    initial,
    async onSubmit(body) {
      const warning = await onSubmit(body);
      if (typeof warning === 'string') toast.warning(warning);
      else toast.success(t('common.done'));
      onClose();
      await refresh('/');
    },
  });
  // The operator's own decision reaches the socket before its reply does.
  const isOutdated = useOpened((opened) => opened.isOutdated) && !form.isSubmitting;
  const hasTyping = JSON.stringify(form.values) !== JSON.stringify(initial);
  return (
    <Dialog title={title} hasTyping={hasTyping} onClose={onClose}>
      {summary && <div className="stack">{summary}</div>}
      {isOutdated && <Banner tone="amber">{t('common.changedMeanwhile')}</Banner>}
      {/* With no fields there is nothing to lose by looking again. */}
      {(children || !isOutdated) && (
        <FormBody
          form={form}
          submit={t('common.confirm')}
          kind={kind === 'caution' ? kind : 'primary'}
        >
          {children?.(form)}
        </FormBody>
      )}
    </Dialog>
  );
}

/**
 * Returns a function that opens the action as it stands at that moment. The lists behind a dialog
 * are live, and must neither change what is being confirmed nor take it away.
 */
export function useOpener<Values extends object, Schema extends z.ZodType>(
  action: Action<Values, Schema>,
): () => void {
  const openerId = useId();
  useEffect(() => {
    // The button also leaves at the end of a shift, and comes back with the next.
    changeIfOpenedBy(openerId, { isOutdated: false });
    return () => changeIfOpenedBy(openerId, { isOutdated: true });
  }, [openerId]);
  const close = (): void => changeIfOpenedBy(openerId, { dialog: undefined });
  return () =>
    useOpened.setState(
      { openerId, dialog: <ActionDialog key={openerId} action={action} onClose={close} /> },
      true,
    );
}

/** Where the open action's dialog is drawn. */
export function OpenAction(): ReactNode {
  return useOpened((opened) => opened.dialog);
}
