import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../common/Button';
import { confirm } from '../common/confirm';
import { toastError } from '../common/toasts';

interface Props extends Pick<ButtonProps, 'label' | 'kind' | 'icon' | 'style'> {
  /** What will follow, asked before anything is sent. */
  warning: string;
  onConfirm: () => Promise<unknown>;
}

/** A button for a change that other people will hear of. */
export function ConfirmButton({ warning, onConfirm, ...button }: Props): ReactNode {
  const [isBusy, setBusy] = useState(false);
  const { label, kind } = button;

  async function ask(): Promise<void> {
    if (
      !(await confirm({
        title: label,
        message: warning,
        action: label,
        danger: kind === 'caution',
      }))
    )
      return;
    setBusy(true);
    await onConfirm().catch(toastError);
    setBusy(false);
  }

  return <Button {...button} busy={isBusy} onPress={ask} />;
}
