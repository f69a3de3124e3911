import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { useTheme } from '../../theme/theme';
import { announce } from './announce';

/** Toasts go beneath it, clear of the back button. */
const TOP_BAR_HEIGHT = SIZE.target + 2 * SPACE.sm;

/** The library's toasts say nothing to a screen reader. */
export function toastFailure(text: string, ...options: [{ id: string }] | []): void {
  toast.error(text, ...options);
  announce(text);
}

/** For a failure that has no form to show it in. */
export function toastError(error: unknown): void {
  toastFailure(errorText(error));
}

export function Toasts(): ReactNode {
  const { scheme, colors, type, textStart, isRtl } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      offset={top + TOP_BAR_HEIGHT}
      theme={scheme}
      visibleToasts={2}
      toastOptions={{
        style: {
          backgroundColor: colors.card,
          borderColor: colors.outline,
          borderWidth: 1,
          borderRadius: RADIUS.card,
          paddingVertical: SPACE.sm,
          minHeight: SIZE.control,
        },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: {
          minHeight: SIZE.target,
          justifyContent: 'center',
          borderWidth: 0,
          borderRadius: RADIUS.control,
          backgroundColor: wash(colors.tones.accent),
        },
        actionButtonTextStyle: { ...type.label, fontWeight: 'normal', color: colors.tones.accent },
        titleStyle: {
          flex: 1,
          ...type.label,
          fontWeight: 'normal',
          color: colors.strong,
          textAlign: textStart,
          writingDirection: isRtl ? 'rtl' : 'ltr',
        },
      }}
    />
  );
}
