import { X } from 'lucide-react';
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Banner } from './states';

function focusFirstField(dialog: HTMLDialogElement | null): void {
  dialog?.querySelector<HTMLElement>('input, textarea, select')?.focus();
}

function open(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  focusFirstField(dialog);
  // Closing it, and not just removing it, gives the focus back to the button that opened it.
  return () => dialog.close();
}

interface Props {
  title: string;
  /** Closing then asks first. */
  hasTyping: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, hasTyping, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function leave(event: SyntheticEvent): void {
    if (!hasTyping || isAsking) return onClose();
    event.preventDefault();
    setAsking(true);
  }

  function stay({ currentTarget }: SyntheticEvent): void {
    focusFirstField(currentTarget.closest('dialog'));
    setAsking(false);
  }

  return (
    <dialog
      ref={open}
      className="card"
      aria-label={title}
      onCancel={leave}
      onClose={onClose}
      onInput={() => setAsking(false)}
    >
      <div className="stack">
        <header>
          <h2>{title}</h2>
          <Button kind="secondary" icon={X} aria-label={t('common.close')} onClick={leave} />
        </header>
        {isAsking && (
          <Banner
            tone="amber"
            action={
              <div className="row">
                <Button kind="secondary" autoFocus onClick={stay}>
                  {t('common.keepEditing')}
                </Button>
                <Button kind="secondary" onClick={onClose}>
                  {t('common.discard')}
                </Button>
              </div>
            }
          >
            {t('common.askToDiscard')}
          </Banner>
        )}
        {children}
      </div>
    </dialog>
  );
}
