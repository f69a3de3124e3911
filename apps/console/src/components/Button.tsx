import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

export interface ButtonProps extends ComponentProps<'button'> {
  kind?: 'primary' | 'secondary' | 'caution';
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  kind = 'primary',
  icon: Icon,
  busy,
  onClick,
  children,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button ${kind}`}
      // Not `disabled`, which would drop the keyboard's focus.
      aria-disabled={busy}
      onClick={(event) => {
        // The rest of a double click lands on whichever button has taken the first one's place.
        if (busy || event.detail > 1) event.preventDefault();
        else onClick?.(event);
      }}
      {...rest}
    >
      {busy ? (
        <LoaderCircle size={18} className="spin" aria-hidden />
      ) : (
        Icon && <Icon size={18} aria-hidden />
      )}
      {children}
    </button>
  );
}
