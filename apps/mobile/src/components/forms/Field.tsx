import { labelled } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE } from '@lcs/client/tokens';
import { use, useEffect, useRef, type ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { useSpokenOnIos } from '../common/announce';
import { Text } from '../common/Text';
import { Stack } from '../layout/Stack';
import { PageFaults } from './faultFinder';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useSpokenOnIos(error && labelled(label, error));
  const faults = use(PageFaults);
  const field = useRef<View>(null);
  useEffect(() => (error ? faults?.add(field) : undefined), [error, faults]);
  return (
    <Stack gap="xs" ref={field} collapsable={false}>
      <Text variant="label" ink="body">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" ink="red" role="alert" accessibilityLiveRegion="polite">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Stack>
  );
}

/** The outlined box that inputs share. */
export function useInputBox({
  focused,
  error,
}: {
  focused?: boolean;
  error?: string;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, focused && styles.focused, error ? styles.faulty : null];
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.tones.accent },
  faulty: { borderColor: colors.tones.red },
}));
