import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { cachedWallet, savePin } from '../../api/security/pin';
import { Text } from '../common/Text';
import { SubmitButton } from '../forms/SubmitButton';
import { Stack } from '../layout/Stack';
import { NEW_PIN, NEW_PIN_ROWS, NewPinFields } from './NewPinFields';
import { useDigitsForm } from './useDigitsForm';

/** Sets a wallet's first PIN. */
export function SetPinForm({ onDone }: { onDone?: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useDigitsForm({
    schema: NEW_PIN,
    rows: [...NEW_PIN_ROWS],
    async onSubmit({ pin }) {
      await savePin({ pin });
      toast.success(
        t(cachedWallet()?.hasPin === false ? 'security.pinWaits' : 'security.pinSaved'),
      );
      onDone?.();
    },
  });
  return (
    <Stack>
      <Text>{t('security.setPinHelp')}</Text>
      <NewPinFields form={form} />
      <SubmitButton form={form} label={t('security.savePin')} />
    </Stack>
  );
}
