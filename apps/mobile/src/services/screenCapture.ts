import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

let blocks = 0;

/** Blanks screenshots, recordings and shared screens until every returned function is called. */
export function blockCapture(): () => void {
  const key = String(++blocks);
  // Either fails only when the app has no window.
  preventScreenCaptureAsync(key).catch(() => undefined);
  return () => void allowScreenCaptureAsync(key).catch(() => undefined);
}
