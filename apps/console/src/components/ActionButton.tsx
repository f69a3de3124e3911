import { empty } from '@lcs/contracts/fields';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useCan } from '../shell/desks';
import { useOpener, type Action } from './ActionDialog';
import { Button } from './Button';
import { TextField } from './fields';

/** A staff action: a button, a dialog that confirms it and takes its fields, then a refresh. */
export function ActionButton<Values extends object, Schema extends z.ZodType>(
  action: Action<Values, Schema>,
): ReactNode {
  const open = useOpener(action);
  return (
    useCan(action.route) && (
      <Button kind={action.kind} icon={action.icon} onClick={open}>
        {action.label}
      </Button>
    )
  );
}

/** An action with no fields. */
export function ConfirmButton(
  action: Omit<Action<object, typeof empty>, 'schema' | 'initial' | 'children'>,
): ReactNode {
  return <ActionButton {...action} schema={empty} initial={{}} />;
}

/** An action whose only field is its reason. */
export function ReasonButton<Schema extends z.ZodType>(
  action: Omit<Action<{ reason: string }, Schema>, 'initial' | 'children'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton kind="caution" {...action} initial={{ reason: '' }}>
      {(form) => <TextField multiline label={t('common.reason')} {...form.field('reason')} />}
    </ActionButton>
  );
}

/** Edits the entry of a list that is called `name`, or with no name adds one. */
export function EntryButton<Values extends object, Schema extends z.ZodType>({
  name,
  addLabel,
  ...action
}: Omit<Action<Values, Schema>, 'label'> & { name?: string; addLabel: string }): ReactNode {
  const { t } = useTranslation();
  if (name === undefined) return <ActionButton {...action} label={addLabel} icon={Plus} />;
  return (
    <ActionButton
      {...action}
      kind="secondary"
      label={t('common.edit')}
      title={t('common.editNamed', { name })}
    />
  );
}

export function DeleteButton({
  name,
  onSubmit,
}: {
  name: string;
  onSubmit: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      kind="caution"
      label={t('common.delete')}
      summary={t('common.deleteNamed', { name })}
      onSubmit={onSubmit}
    />
  );
}
