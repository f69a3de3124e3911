import { call } from '@lcs/client/call';
import { oversightRoutes, type Deed } from '@lcs/contracts/api/oversight';
import { isRefusal } from '@lcs/contracts/refusal';
import type { ReplyOf } from '@lcs/contracts/route';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

const ASK_AGAIN_MS = 3 * SECOND_MS;

type Latest = ReplyOf<typeof oversightRoutes.latestDeeds>;

export type Outcome =
  | { state: 'known' }
  /** A reply was lost, and the server has yet to say what became of the call. */
  | { state: 'checking' }
  | { state: 'notRecorded' }
  | { state: 'recorded'; deed: Deed };

export function readLatest(recordId: string | undefined): Promise<Latest> {
  return call(oversightRoutes.latestDeeds, { query: { recordId } });
}

/** A gateway's error or a fault after the commit also leaves the result open. */
export function leavesDoubt(error: unknown): boolean {
  return isRefusal(error, 'unreachable') || (isRefusal(error) && error.status >= 500);
}

/** What the audit log gained between two readings: on the record if anything, or else by me. */
function deedBetween(before: Latest, after: Latest): Deed | undefined {
  const gained = (['onRecord', 'mine'] as const).find((key) => after[key]?.id !== before[key]?.id);
  return (gained && after[gained]) ?? undefined;
}

interface Doubt {
  before: Latest;
  attempt: number;
}

/** Finds out what became of a call whose reply was lost, asking until the server answers. */
export function useOutcome(
  recordId: string | undefined,
): [Outcome, (before: Latest | undefined) => void] {
  const dialogId = useId();
  const [doubt, setDoubt] = useState<Doubt>();
  const { data: after } = useQuery({
    queryKey: [oversightRoutes.latestDeeds.path, dialogId, doubt?.attempt],
    queryFn: () => readLatest(recordId),
    enabled: Boolean(doubt),
    gcTime: 0,
    // A call that was only slow may still land after the first answer.
    refetchInterval: ASK_AGAIN_MS,
  });
  const deed = doubt && after && deedBetween(doubt.before, after);
  const begin = (before: Latest | undefined): void =>
    setDoubt(before && { before, attempt: performance.now() });
  if (deed) return [{ state: 'recorded', deed }, begin];
  if (!doubt) return [{ state: 'known' }, begin];
  return [{ state: after ? 'notRecorded' : 'checking' }, begin];
}
