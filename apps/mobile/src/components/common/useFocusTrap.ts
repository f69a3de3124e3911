import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader keeps to an `aria-modal` view by itself. */
export function useFocusTrap(_isActive: boolean): Ref<View> {
  return null;
}
