/** A service manager waits 30 s. */
const STOP_DEADLINE_MS = 25_000;

/** On Ctrl-C or a service manager's stop, finishes what is in hand and then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
