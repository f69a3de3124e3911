import { LINK_ROOT } from '@lcs/contracts/links';

/** Long enough for the first screen's own requests to have the connection to themselves. */
const AFTER_FIRST_PAINT_MS = 4000;

/** Has the browser cache the app, the Qur'an and the fonts, so that they open with no network. */
export function keepOfflineCopy(): void {
  // Absent on plain http, and a browser may refuse it. The app works online either way.
  const register = (): unknown =>
    navigator.serviceWorker
      ?.register(`/${LINK_ROOT}/sw.js`, { scope: `/${LINK_ROOT}` })
      .catch(() => undefined);
  setTimeout(register, AFTER_FIRST_PAINT_MS);
}
