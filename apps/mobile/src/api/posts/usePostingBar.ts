import { errorText } from '@lcs/client/translations';
import { useServerNow } from '@lcs/client/useNow';
import { Refusal } from '@lcs/contracts/refusal';
import { useEffect } from 'react';
import { refreshDecisions, useMyStanding } from '../moderation/decisions';

const CHECK_EVERY_MS = 15_000;

/** Why the user may not post now, if so. No notice marks a suspension's end, so the clock does. */
export function usePostingBar(): string | undefined {
  const { isBanned, suspendedUntil: until } = useMyStanding().data ?? {};
  const now = useServerNow(CHECK_EVERY_MS);
  const hasRunOut = !!until && Date.parse(until) <= now;
  useEffect(() => {
    if (hasRunOut) void refreshDecisions();
  }, [hasRunOut]);
  if (isBanned) return errorText(new Refusal('banned'));
  return until && !hasRunOut ? errorText(new Refusal('suspended', { until })) : undefined;
}
