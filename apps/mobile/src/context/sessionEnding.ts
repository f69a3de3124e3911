import { callAs } from '@lcs/client/call';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { SESSION_ENDINGS, type SessionEnding } from '@lcs/contracts/api/sessions';
import { isRefusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { savedStore } from '../storage/savedStore';
import { secrets } from '../storage/secrets';

const LEFT_SESSIONS_KEY = 'leftSessions';
/** A keychain entry holds about 2 KB. */
const MAX_LEFT_SESSIONS = 15;

/** Why the server signed this phone out, until someone signs in again. */
export const useSignedOutReason = savedStore<{ reason?: SessionEnding | 'unknown' }>(
  'device',
  'signedOut',
  {},
);

interface LeftSession {
  token: string;
  /** Missing for one that was never unlocked. */
  userId?: string;
}

type LastStep = (session: Required<LeftSession>) => Promise<void>;

/** Signed out of on this phone, with the server yet to hear of it. */
let leftSessions: LeftSession[] = [];
let ending = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;
const lastSteps: LastStep[] = [];

/** For what needs the session one last time. If a step throws, all are tried again later. */
export function beforeSessionEnds(step: LastStep): void {
  lastSteps.push(step);
}

function keepLeft(sessions: LeftSession[]): Promise<void> {
  leftSessions = sessions.slice(-MAX_LEFT_SESSIONS);
  const saving =
    leftSessions.length > 0
      ? secrets.set(LEFT_SESSIONS_KEY, JSON.stringify(leftSessions))
      : secrets.remove(LEFT_SESSIONS_KEY);
  return saving.catch(() => undefined);
}

/** Only a failure that may pass is a reason to keep the session alive. */
function unlessFinal(error: unknown): void {
  if (!isRefusal(error) || error.status >= 429) throw error;
}

async function end({ token, userId }: LeftSession): Promise<void> {
  try {
    if (userId) for (const step of lastSteps) await step({ token, userId }).catch(unlessFinal);
    await callAs(token, identityRoutes.signOut);
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) return;
  }
  await keepLeft(leftSessions.filter((left) => left.token !== token));
}

function endLeftSessions(): void {
  ending = ending.then(async () => {
    for (const session of leftSessions) await end(session);
    clearTimeout(retry);
    // A weak signal fails calls without the phone ever saying that it is offline.
    if (leftSessions.length > 0 && onlineManager.isOnline())
      retry = setTimeout(endLeftSessions, MINUTE_MS);
  });
}

onlineManager.subscribe((isOnline) => isOnline && endLeftSessions());
focusManager.subscribe((isFocused) => isFocused && endLeftSessions());

/** Ends a session on the server now, or else when the network or the app next returns. */
export async function endSession(session: LeftSession): Promise<void> {
  await keepLeft([...leftSessions, session]);
  endLeftSessions();
}

export async function resumeEndingSessions(): Promise<void> {
  const saved = await secrets.get(LEFT_SESSIONS_KEY).catch(() => null);
  if (saved) leftSessions = JSON.parse(saved) as LeftSession[];
  endLeftSessions();
}

/** A closed socket gives no reason, so the ended token is asked about once more. */
export async function learnWhyEnded(token: string | undefined): Promise<void> {
  useSignedOutReason.setState({ reason: 'unknown' });
  const refusal: unknown = await callAs(token, identityRoutes.lock).catch(
    (error: unknown) => error,
  );
  const reason = SESSION_ENDINGS.find(
    (each) => isRefusal(refusal) && refusal.details.reason === each,
  );
  if (reason && useSignedOutReason.getState().reason) useSignedOutReason.setState({ reason });
}
