import type { Binding } from '@lcs/client/form';
import { RADIUS, SPACE } from '@lcs/client/tokens';
import { PIN_LENGTH } from '@lcs/contracts/rules/pin';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { flowing, makeStyles, useTheme } from '../../theme/theme';
import { NoCapture } from '../common/NoCapture';
import { Text } from '../common/Text';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

interface Props extends Binding<string>, FieldProps {
  /** A PIN shows dots and is never offered by autofill. */
  secret?: boolean;
  /** Takes the keyboard whenever this turns true, so that a form can move from row to row. */
  autoFocus?: boolean;
  onFilled?: (digits: string) => void;
}

/** A digit typed into full boxes, or a whole code pasted, starts them again. */
function digitsAfter(value: string, text: string): string {
  const typed = cleanTyped(text).replace(/\D/g, '');
  const added = typed.startsWith(value) ? typed.slice(value.length) : '';
  const startsAgain = added !== '' && (value.length === PIN_LENGTH || added.length >= PIN_LENGTH);
  return (startsAgain ? added : typed).slice(0, PIN_LENGTH);
}

/** Six boxes drawn over one real input, so that paste and SMS autofill work. */
export function DigitBoxes({
  value,
  onChange,
  onFilled,
  secret,
  autoFocus,
  ...field
}: Props): ReactNode {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (autoFocus) input.current?.focus();
  }, [autoFocus]);

  function change(text: string): void {
    const digits = digitsAfter(value, text);
    onChange(digits);
    if (digits.length === PIN_LENGTH && digits !== value) onFilled?.(digits);
  }

  return (
    <Field {...field}>
      {secret && <NoCapture />}
      <View>
        {/* Digits run left to right in Arabic too. */}
        <View aria-hidden style={[styles.boxes, isRtl && styles.reversed]}>
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                focused && index === Math.min(value.length, PIN_LENGTH - 1) && styles.active,
                field.error ? styles.faulty : null,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {value[index] && (secret ? '•' : value[index])}
              </Text>
            </View>
          ))}
        </View>
        <Input
          ref={input}
          aria-label={field.label}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          secureTextEntry={secret}
          autoComplete={secret ? 'off' : 'one-time-code'}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.muted,
    backgroundColor: colors.raised,
  },
  active: { borderColor: colors.tones.accent, borderWidth: 2 },
  faulty: { borderColor: colors.tones.red },
  // iOS sends no touches to a view that is more transparent than this.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16, ...flowing('ltr') },
}));
