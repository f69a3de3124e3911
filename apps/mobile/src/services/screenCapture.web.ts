/** A page has no say in screenshots. */
export function blockCapture(): () => void {
  return () => undefined;
}
