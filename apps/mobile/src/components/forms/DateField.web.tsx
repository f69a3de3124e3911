import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import type { DateFieldProps } from './dateValue';
import { Field, useInputBox } from './Field';

const INPUTS = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
};

export function DateField({
  mode = 'date',
  value,
  onChange,
  min,
  max,
  label,
  hint,
  error,
}: DateFieldProps): ReactNode {
  const { colors, type, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const local = (date: Date | string | undefined): string =>
    date ? dayjs(date).format(INPUTS[mode].pattern) : '';
  const isMoment = mode === 'datetime';
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={useInputBox({ focused, error })}>
        <input
          aria-label={label}
          type={INPUTS[mode].type}
          value={isMoment ? local(value) : value}
          min={local(min)}
          max={local(max)}
          onChange={({ target }) =>
            onChange(isMoment && target.value ? new Date(target.value).toISOString() : target.value)
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.strong,
            colorScheme: scheme,
            fontFamily: type.input.fontFamily,
            fontSize: type.input.fontSize,
          }}
        />
      </View>
    </Field>
  );
}
