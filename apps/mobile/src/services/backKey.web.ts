const listeners = new Set<() => void>();

// Before an input hears it, since those keep their keys to themselves.
window.addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && [...listeners].at(-1)?.(),
  true,
);

/** A browser's back key is Escape. */
export function onBackKey(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
