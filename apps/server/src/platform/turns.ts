const queues = new WeakMap<object, Map<string, Promise<unknown>>>();

/** Runs `work` once all earlier work of that name has ended. Each `owner` has its own queues. */
export function inTurn<Result>(
  owner: object,
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const lastByName = queues.get(owner) ?? new Map<string, Promise<unknown>>();
  queues.set(owner, lastByName);
  const turn = (lastByName.get(name) ?? Promise.resolve()).then(work, work);
  lastByName.set(name, turn);
  return turn.finally(() => lastByName.get(name) === turn && lastByName.delete(name));
}
