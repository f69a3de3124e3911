import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(field: TextFieldProps): ReactNode {
  return (
    <TextField
      icon={Mail}
      leftToRight
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      {...field}
    />
  );
}
