import type { Tone } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import type { UseQueryResult } from '@tanstack/react-query';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function Banner({
  tone = 'blue',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactNode {
  return (
    <div
      className="banner"
      role={tone === 'red' ? 'alert' : 'status'}
      style={{ color: `var(--${tone})` }}
    >
      {children}
    </div>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return <div className="card skeleton" role="progressbar" aria-label={t('common.loading')} />;
}

export function Empty({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="card empty">
      <Inbox size={38} aria-hidden />
      {children}
    </div>
  );
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A read's loading and failed states, around what it shows once loaded. */
export function Loaded<Data>({
  query: { data, error, refetch },
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <Banner tone="red">
          {errorText(error)}
          <Button kind="secondary" onClick={() => refetch()}>
            {t('common.retry')}
          </Button>
        </Banner>
      )}
      {data === undefined ? !error && <Loading /> : children(data)}
    </>
  );
}
