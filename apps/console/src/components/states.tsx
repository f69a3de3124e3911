import type { Tone } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import { isRefusal } from '@lcs/contracts/refusal';
import { CircleAlert, Inbox, WifiOff, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkState } from '../shell/link';
import { Button } from './Button';

interface BannerProps extends Pick<ComponentProps<'div'>, 'role' | 'children'> {
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Banner({
  tone = 'blue',
  icon: Icon,
  action,
  children,
  ...rest
}: BannerProps): ReactNode {
  return (
    <div
      className="banner"
      role={tone === 'red' ? 'alert' : 'status'}
      style={{ color: `var(--${tone})` }}
      {...rest}
    >
      <p>
        {Icon && <Icon size={20} aria-hidden />}
        <span>{children}</span>
      </p>
      {action}
    </div>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="card stack skeleton" role="progressbar" aria-label={t('common.loading')}>
      <div />
      <div />
      <div />
    </div>
  );
}

export function Empty({
  icon: Icon = Inbox,
  children,
}: {
  icon?: LucideIcon;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="card empty">
      <Icon size={38} aria-hidden />
      {children}
    </div>
  );
}

/** An empty queue, which is only good news while new cases can arrive. */
export function NothingWaiting(): ReactNode {
  const { t } = useTranslation();
  return useLinkState() === 'live' ? (
    <Empty>{t('common.nothingWaiting')}</Empty>
  ) : (
    <Empty icon={WifiOff}>{t('common.nothingHeard')}</Empty>
  );
}

function RetryButton({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button kind="secondary" onClick={() => onRetry()}>
      {t('common.retry')}
    </Button>
  );
}

export function Failed({
  onRetry,
  children,
}: {
  onRetry?: () => unknown;
  children: string;
}): ReactNode {
  return (
    <Empty icon={CircleAlert}>
      <p role="alert">{children}</p>
      {onRetry && <RetryButton onRetry={onRetry} />}
    </Empty>
  );
}

export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** A read's loading and failed states, around what it shows once loaded. */
export function Loaded<Data>({
  query: { data, error, refetch },
  children,
}: {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const isCutOff = useLinkState() === 'cutOff';
  if (data === undefined)
    return error ? (
      <Failed onRetry={isRefusal(error, 'not_found') ? undefined : refetch}>
        {errorText(error)}
      </Failed>
    ) : (
      <Loading />
    );
  return (
    <>
      {/* While cut off, the warning above every page says the same. */}
      {error && !isCutOff && (
        <Banner tone="red" action={<RetryButton onRetry={refetch} />}>
          {errorText(error)}
        </Banner>
      )}
      {children(data)}
    </>
  );
}
