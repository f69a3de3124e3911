import type { Binding } from '@lcs/client/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

export function CustomerField(
  field: Binding<string> & { onSubmitEditing?: () => void },
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      leftToRight
      label={t('funding.agent.customerNumber')}
      placeholder="091 234 5678"
      inputMode="tel"
      autoComplete="off"
      maxLength={40}
      {...field}
    />
  );
}
