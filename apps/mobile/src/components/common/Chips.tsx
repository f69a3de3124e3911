import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'body';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon glyph={icon} ink="accent" size={16} />}
        <Text variant="label" ink={ink} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function radioChips<Value>({ options, value, onChange }: ChipsProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A list's filter: one row that scrolls from edge to edge. Children come before the options. */
export function FilterChips<Value>({
  children,
  ...chips
}: ChipsProps<Value> & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {children}
      {radioChips(chips)}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: wash(colors.tones.accent), borderColor: colors.tones.accent },
  label: { flexShrink: 1 },
  bleed: { marginHorizontal: -SPACE.gutter, flexGrow: 0 },
  row: { paddingHorizontal: SPACE.gutter, gap: SPACE.sm },
}));
