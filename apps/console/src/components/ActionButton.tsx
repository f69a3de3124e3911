import { useSchemaForm, type Form, type FormSettings } from '@lcs/client/form';
import { refresh } from '@lcs/client/queries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { z } from 'zod';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { FormBody, TextField } from './fields';

interface Props<Values, Schema extends z.ZodType>
  extends FormSettings<Values, Schema>, Pick<ButtonProps, 'kind' | 'icon'> {
  label: string;
  /** Says what is about to happen, and to whom. */
  summary?: ReactNode;
  children?: (form: Form<Values>) => ReactNode;
}

function ActionDialog<Values extends object, Schema extends z.ZodType>(
  props: Props<Values, Schema> & { onClose: () => void },
): ReactNode {
  const { label, summary, kind, schema, initial, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    initial,
    async onSubmit(body) {
      await onSubmit(body);
      toast.success(t('common.done'));
      onClose();
      await refresh('/');
    },
  });
  return (
    <Dialog title={label} onClose={onClose}>
      {summary && <div>{summary}</div>}
      <FormBody
        form={form}
        submit={t('common.confirm')}
        kind={kind === 'caution' ? kind : 'primary'}
      >
        {children?.(form)}
      </FormBody>
    </Dialog>
  );
}

/** A staff action: a button, a dialog that confirms it and takes its fields, then a refresh. */
export function ActionButton<Values extends object, Schema extends z.ZodType>(
  props: Props<Values, Schema>,
): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind={props.kind} icon={props.icon} onClick={() => setOpen(true)}>
        {props.label}
      </Button>
      {isOpen && <ActionDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** An action whose only field is its reason. */
export function ReasonButton<Schema extends z.ZodType>(
  props: Omit<Props<{ reason: string }, Schema>, 'initial' | 'children'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton kind="caution" {...props} initial={{ reason: '' }}>
      {(form) => <TextField multiline label={t('common.reason')} {...form.field('reason')} />}
    </ActionButton>
  );
}
