import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Keeps the screen on while it is mounted. */
export function StayAwake(): ReactNode {
  // Letting go fails in a browser that never granted it, and on Android once the app has closed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
