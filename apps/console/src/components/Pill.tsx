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

/** For a page's `Badge`: how many cases wait, from the first pages of its queues. */
export function WaitingCount({
  queues,
}: {
  queues: { data?: unknown[]; hasNextPage: boolean }[];
}): ReactNode {
  const count = queues.reduce((sum, { data = [] }) => sum + data.length, 0);
  const hasMore = queues.some((queue) => queue.hasNextPage);
  return count > 0 && <Pill tone="accent">{isolateLtr(`${count}${hasMore ? '+' : ''}`)}</Pill>;
}
