import type { Scheme } from '@lcs/client/tokens';
import { useFocusEffect } from '@react-navigation/native';
import { create } from 'zustand';

/** The scheme of the sheets that sit at the app's root, where a screen's own cannot reach. */
export const useRootSheetScheme = create<Scheme | undefined>(() => undefined);

function darken(): () => void {
  useRootSheetScheme.setState('dark', true);
  return () => useRootSheetScheme.setState(undefined, true);
}

/** Keeps the gift, payment and report sheets dark while an always-dark screen is on top. */
export function useDarkSheets(): void {
  useFocusEffect(darken);
}
