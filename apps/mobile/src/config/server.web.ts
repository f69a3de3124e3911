/** The server serves the web app itself. */
export function serverOrigin(): string {
  return window.location.origin;
}
