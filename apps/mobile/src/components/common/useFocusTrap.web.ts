import { createFocusTrap } from 'focus-trap';
import { useEffect, useState, type Ref } from 'react';
import type { View } from 'react-native';

function trapFocusIn(element: HTMLElement): () => void {
  element.tabIndex = -1;
  element.style.outline = 'none';
  const trap = createFocusTrap(element, {
    // A field that has taken the focus keeps it. Otherwise a screen reader starts at the title.
    initialFocus: () => (element.contains(document.activeElement) ? false : element),
    fallbackFocus: element,
    preventScroll: true,
    // The backdrop, toasts and Escape have their own listeners.
    allowOutsideClick: true,
    escapeDeactivates: false,
  }).activate();
  return () => void trap.deactivate();
}

/** Keeps the Tab key inside a view, and afterwards gives the focus back to where it was. */
export function useFocusTrap(isActive: boolean): Ref<View> {
  const [view, setView] = useState<View | null>(null);
  useEffect(
    () => (view && isActive ? trapFocusIn(view as unknown as HTMLElement) : undefined),
    [view, isActive],
  );
  return setView;
}
