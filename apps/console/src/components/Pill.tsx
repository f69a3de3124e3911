import { useLanguage } from '@lcs/client/language';
import { STATUSES, type Status } from '@lcs/client/statuses';
import type { Tone } from '@lcs/client/tokens';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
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

/** For a page's `Badge`: how many cases wait. A queue with no `total` counts its first page. */
export function WaitingCount({
  queues,
}: {
  queues: { data?: unknown[]; hasNextPage: boolean; total?: number }[];
}): ReactNode {
  const count = queues.reduce((sum, { data = [], total }) => sum + (total ?? data.length), 0);
  const hasMore = queues.some((queue) => queue.hasNextPage && queue.total === undefined);
  return count > 0 && <Pill tone="accent">{isolateLtr(`${count}${hasMore ? '+' : ''}`)}</Pill>;
}

/** For a status that any feature may have sent. One with no name shows nothing. */
export function AnyStatusTag({ status = '' }: { status?: string }): ReactNode {
  return Object.hasOwn(STATUSES, status) && <StatusTag status={status as Status} />;
}
