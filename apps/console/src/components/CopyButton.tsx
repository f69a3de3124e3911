import { Check, Copy } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Button } from './Button';

/** `label` names the button for a screen reader. It shows a tick, since a dialog covers toasts. */
export function CopyButton({ text, label }: { text: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setCopied] = useState(false);
  async function copy(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setCopied(true);
    toast.success(t('common.copied'));
  }
  return (
    <Button
      kind="secondary"
      icon={isCopied ? Check : Copy}
      aria-label={label}
      title={label}
      onBlur={() => setCopied(false)}
      onClick={() => void copy().catch(() => toast.error(t('common.notCopied')))}
    />
  );
}
