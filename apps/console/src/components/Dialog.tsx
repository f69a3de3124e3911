import { X } from 'lucide-react';
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Banner } from './states';

function focusFirstField(dialog: HTMLDialogElement | null): void {
  dialog?.querySelector<HTMLElement>('input, textarea, select')?.focus();
}

function open(dialog: HTMLDialogElement, onDismissed: () => void): () => void {
  dialog.showModal();
  focusFirstField(dialog);
  dialog.addEventListener('close', onDismissed);
  return () => {
    // A dialog that is only hidden with its desk has not been dismissed.
    dialog.removeEventListener('close', onDismissed);
    // Closing it, and not just removing it, gives the focus back to the button that opened it.
    dialog.close();
  };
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
  const element = useRef<HTMLDialogElement>(null);
  const dismiss = useEffectEvent(onClose);
  useLayoutEffect(() => open(element.current as HTMLDialogElement, () => dismiss()), []);

  function leave(event: SyntheticEvent): void {
    if (!hasTyping || isAsking) return onClose();
    event.preventDefault();
    setAsking(true);
  }

  function stay(): void {
    focusFirstField(element.current);
    setAsking(false);
  }

  return (
    <dialog
      ref={element}
      className="card"
      aria-label={title}
      onCancel={leave}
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
