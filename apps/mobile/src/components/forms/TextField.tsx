import { directionOf } from '@lcs/client/bidi';
import type { Binding } from '@lcs/client/form';
import { SPACE } from '@lcs/client/tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { flowing, makeStyles, useTheme } from '../../theme/theme';
import { IconButton } from '../common/Button';
import { Icon, type Glyph } from '../common/Icon';
import { Field, useInputBox, type FieldProps } from './Field';
import { Input } from './Input';

export interface TextFieldProps
  extends Binding<string>, FieldProps, Omit<TextInputProps, 'value' | 'onChange'> {
  icon?: Glyph;
  /** Sits at the end of the box: a unit, or a button. */
  suffix?: ReactNode;
  /** For numbers and addresses, whose groups would otherwise swap places in Arabic. */
  leftToRight?: boolean;
}

/** The box alone, for an input whose label is only spoken. */
export function TextBox({
  label,
  value,
  onChange,
  error,
  hint,
  icon,
  suffix,
  leftToRight,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme, isRtl } = useTheme();
  const [focused, setFocused] = useState(false);
  const typed = leftToRight ? undefined : directionOf(value);
  const startsAtRight = typed ? typed === 'rtl' : isRtl;
  return (
    <View style={useInputBox({ focused, error })}>
      {icon && <Icon glyph={icon} size={18} />}
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        // Unlike text, an input's sides are not swapped in a right-to-left layout.
        style={[
          styles.input,
          { textAlign: startsAtRight ? 'right' : 'left' },
          input.multiline && styles.multiline,
          leftToRight && styles.leftToRight,
          style,
        ]}
        {...input}
      />
      {suffix}
    </View>
  );
}

export function TextField(props: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: Binding<string> & { label: string; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const clear = value !== '' && (
    <IconButton bare glyph={X} ink="muted" label={t('common.clear')} onPress={() => onChange('')} />
  );
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      icon={Search}
      suffix={clear}
      inputMode="search"
      autoFocus={autoFocus}
      maxLength={100}
    />
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  // The box shows focus, so the browser's own ring is turned off.
  input: {
    ...type.input,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.sm,
    color: colors.strong,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  leftToRight: flowing('ltr'),
}));
