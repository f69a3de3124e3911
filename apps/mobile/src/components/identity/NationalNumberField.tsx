import type { Binding } from '@lcs/client/form';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCapture } from '../common/NoCapture';
import { TextField } from '../forms/TextField';

export function NationalNumberField({
  onChange,
  ...field
}: Binding<string> & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NoCapture />
      <TextField
        label={t('security.verification.nationalNumber')}
        hint={t('security.verification.nationalNumberHint')}
        icon={IdCard}
        leftToRight
        inputMode="numeric"
        autoComplete="off"
        onChange={(text) => onChange(cleanTyped(text).replace(/\D/g, ''))}
        {...field}
      />
    </>
  );
}
