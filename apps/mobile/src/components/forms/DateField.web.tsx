import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';
import { Text } from '../common/Text';
import { showDateValue, type DateFieldProps } from './dateValue';
import { Field, useInputBox } from './Field';

const INPUTS = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
};

/** With no end, a browser takes years of six digits, which are no dates to anything else. */
const LAST_MOMENT = '2999-12-31T23:59';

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
  const { t } = useTranslation();
  const { colors, type, scheme } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const local = (date: Date | string | undefined): string =>
    date ? dayjs(date).format(INPUTS[mode].pattern) : '';
  const isMoment = mode === 'datetime';
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={useInputBox({ focused, error })}>
        <input
          aria-label={label}
          dir="ltr"
          type={INPUTS[mode].type}
          value={isMoment ? local(value) : value}
          min={local(min)}
          max={local(max ?? (mode === 'time' ? undefined : LAST_MOMENT))}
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
            color: focused ? colors.strong : 'transparent',
            colorScheme: scheme,
            fontFamily: type.input.fontFamily,
            fontSize: type.input.fontSize,
          }}
        />
        {/* The browser spells a date its own way, often month first, so ours covers it at rest. */}
        {!focused && (
          <View aria-hidden style={styles.cover}>
            <Text variant="input" ink={value ? 'strong' : 'muted'} numberOfLines={1}>
              {value ? showDateValue(mode, value) : t('common.choose')}
            </Text>
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ isRtl }) => ({
  cover: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    // The picker's button stays on the right in both languages.
    start: isRtl ? 44 : 14,
    end: isRtl ? 14 : 44,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
