import { formatPhone, parsePhone } from '@lcs/contracts/rules/phone';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

const DIGIT = /\d/;
const LOCAL_MASK = [DIGIT, DIGIT, DIGIT, ' ', DIGIT, DIGIT, DIGIT, ' ', DIGIT, DIGIT, DIGIT, DIGIT];

/** Groups a local number as it is typed. Any other spelling is left whole until it can be read. */
export function maskPhone(typed: string): string {
  const parsed = parsePhone(typed);
  if (parsed.ok) return formatPhone(parsed.value);
  // The mask would drop Arabic-Indic digits, so it sees only cleaned text.
  const text = cleanTyped(typed);
  return /^09\d{0,8}$/.test(text)
    ? formatWithMask({ text, mask: LOCAL_MASK }).masked.trimEnd()
    : text;
}

export function PhoneField({ onChange, ...field }: TextFieldProps): ReactNode {
  return (
    <TextField
      icon={Smartphone}
      leftToRight
      inputMode="tel"
      autoComplete="tel"
      placeholder="091 234 5678"
      onChange={(text) => onChange(maskPhone(text))}
      {...field}
    />
  );
}
