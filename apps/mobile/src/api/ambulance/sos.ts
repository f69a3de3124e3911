import { call } from '@lcs/client/call';
import { connection } from '@lcs/client/connection';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { isRefusal } from '@lcs/contracts/refusal';
import { MINUTE_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import { create } from 'zustand';
import { onSignOut } from '../../context/session';
import { currentPosition, type Fix } from '../../services/location';
import { savedStore } from '../../storage/savedStore';
import { awaitedRequest, refreshRequests, showRequest } from './requests';
import { forgetOldWords, forgetWords, markSent, typeWords, unsentWords, useWords } from './words';

interface Attempt {
  stage: 'idle' | 'sending' | 'waiting' | 'failed';
  isLocating: boolean;
  error?: unknown;
}

/** A call that has waited longer than this for the network goes only if its caller says so. */
const GOES_UNASKED_MS = 5 * MINUTE_MS;
const TYPING_PAUSE_MS = 4 * SECOND_MS;

/** How far the latest tap has got. It is `idle` again once the board has it. */
export const useSosAttempt = create<Attempt>(() => ({ stage: 'idle', isLocating: false }));
/** The tap and the position that the board has yet to get. They outlast a restart. */
const useUnsent = savedStore<{ tappedAt?: number; fix?: Fix }>('user', 'sos', {});

/** Rises with each start and cancel, so that a position which arrives late sends nothing. */
let round = 0;
let lastTurn: Promise<unknown> = Promise.resolve();

/** One call at a time, so that a cancellation or an older position never overtakes another. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

function show(stage: Attempt['stage'], error?: unknown): void {
  useSosAttempt.setState({ stage, error });
}

function setLocating(isLocating: boolean): void {
  useSosAttempt.setState({ isLocating });
}

function dropTap(): void {
  round++;
  setLocating(false);
  useUnsent.setState({}, true);
  show('idle');
}

onSignOut(dropTap);

function dropFix(fix: Fix | undefined): void {
  if (useUnsent.getState().fix === fix) useUnsent.setState({ fix: undefined });
}

/** Sends the tap if one waits, and otherwise adds what is new to the request that is awaited. */
async function sendUnsent(): Promise<void> {
  const { tappedAt, fix } = useUnsent.getState();
  const { token } = connection;
  const words = unsentWords();
  const body = { ...fix, ...words };
  const isPlaceUnknown = fix || words.address ? undefined : true;
  const id = tappedAt ? undefined : awaitedRequest()?.id;
  const isStillWanted = (): boolean =>
    Boolean(tappedAt) && useUnsent.getState().tappedAt === tappedAt;
  if (!tappedAt && !(id && Object.keys(body).length > 0)) return dropFix(fix);
  if (tappedAt && useSosAttempt.getState().stage !== 'waiting') show('sending');
  try {
    const request = await (id
      ? call(ambulanceRoutes.amend, { params: { id }, body })
      : call(ambulanceRoutes.request, { body: { ...body, isPlaceUnknown } }));
    if (connection.token !== token) return;
    markSent(request.id, words);
    showRequest(request);
    dropFix(fix);
    if (!isStillWanted()) return;
    useUnsent.setState({ tappedAt: undefined });
    show('idle');
  } catch (error) {
    const isInvalid = isRefusal(error, 'invalid');
    // A wild position must not hold back an address.
    if (isInvalid && fix && error.details.field !== 'address' && error.details.field !== 'note') {
      dropFix(fix);
      return sendUnsent();
    }
    if (isInvalid || isRefusal(error, 'closed')) refreshRequests();
    if (!isStillWanted()) return;
    if (isInvalid) show('failed', error);
    else show('waiting');
  }
}

/** Gives the board whatever it lacks. What fails stays unsent, for `resumeSos`. */
export function deliver(): Promise<void> {
  return inTurn(sendUnsent);
}

/** Calls to the typed address, with a position too if one has come. */
export function sendAddress(): Promise<void> {
  // With no tap waiting, a position that is left over belongs to an earlier call.
  useUnsent.setState(({ tappedAt, fix }) => ({
    tappedAt: Date.now(),
    fix: tappedAt ? fix : undefined,
  }));
  return deliver();
}

/** Sends the tap at once, then each position as it comes. Nothing waits for GPS. */
export async function startSos(): Promise<void> {
  const mine = ++round;
  const found = (fix: Fix): void => {
    if (round !== mine) return;
    useUnsent.setState({ fix });
    void deliver();
  };
  if (!useUnsent.getState().tappedAt) forgetOldWords();
  useUnsent.setState({ tappedAt: Date.now() }, true);
  setLocating(true);
  show('sending');
  void deliver();
  const fresh = await currentPosition(found).catch(() => undefined);
  if (round !== mine) return;
  setLocating(false);
  if (fresh) useUnsent.setState({ fix: fresh });
  await deliver();
}

/** Also cancels a request that was on its way when Cancel was tapped. */
export function cancelSos(): Promise<void> {
  dropTap();
  forgetWords();
  return inTurn(async () => {
    const id = awaitedRequest()?.id;
    try {
      if (id) showRequest(await call(ambulanceRoutes.cancel, { params: { id } }));
    } finally {
      refreshRequests();
    }
  });
}

/** Call while online. It sends what a lost network or a restart has left unsent, and words once typing pauses. */
export async function resumeSos(isStillNeeded: () => Promise<boolean>): Promise<void> {
  const { tappedAt } = useUnsent.getState();
  const since = (moment: number): number => Math.abs(Date.now() - moment);
  const isTyping = since(useWords.getState().typedAt) < TYPING_PAUSE_MS;
  if (isTyping && useSosAttempt.getState().stage !== 'waiting') return;
  if (!tappedAt || since(tappedAt) <= GOES_UNASKED_MS) return deliver();
  const words = unsentWords();
  dropTap();
  show('failed');
  if (!(await isStillNeeded())) return;
  typeWords(words);
  await startSos();
}
