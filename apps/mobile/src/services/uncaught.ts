/** The listener gets to finish first, because a fatal error then ends the process. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void listener(error).finally(() => handle(error, isFatal));
  });
}
