import type { Binding } from '@lcs/client/form';
import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../components/common/Chips';
import { Icon, type Glyph } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Field } from '../../components/forms/Field';
import { Row } from '../../components/layout/Stack';
import { makeStyles } from '../../theme/theme';

interface Props<Value> extends Binding<Value> {
  label: string;
  options: (Option<Value> & { icon: Glyph; caption: string })[];
}

/** A choice between two things that each need a line of explanation. */
export function TileChoice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const ink = isChosen ? 'accent' : 'strong';
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Row>
                <Icon glyph={option.icon} ink={ink} size={18} />
                <Text variant="label" ink={ink} style={styles.label}>
                  {option.label}
                </Text>
              </Row>
              <Text variant="caption" ink="body">
                {option.caption}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    // Two to a line, and one each once a long amount or large text needs it.
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.tones.accent, backgroundColor: wash(colors.tones.accent) },
  label: { flexShrink: 1 },
}));
