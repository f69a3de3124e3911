import { useLanguage } from '@lcs/client/language';
import { STATUSES, type Status } from '@lcs/client/statuses';
import type { Tone } from '@lcs/client/tokens';
import type { ReactNode } from 'react';

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <span className="pill" style={{ color: `var(--${tone})` }}>
      {children}
    </span>
  );
}

export function StatusTag({ status, label }: { status: Status; label?: string }): ReactNode {
  const language = useLanguage();
  return <Pill tone={STATUSES[status].tone}>{label ?? STATUSES[status][language]}</Pill>;
}

/** For a page's `Badge`: how many cases wait, from the first page of its queue. */
export function WaitingCount({
  query,
}: {
  query: { data?: unknown[]; hasNextPage: boolean };
}): ReactNode {
  const count = query.data?.length ?? 0;
  return count > 0 && <Pill tone="accent">{query.hasNextPage ? `${count}+` : count}</Pill>;
}
