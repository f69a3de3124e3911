export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
  // An event with no error is another origin's script, or a notice of the browser's own.
  window.addEventListener('error', ({ error }) => error && void listener(error));
}
