import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { savePin } from '../../api/security/pin';
import { Text } from '../../components/common/Text';
import { Stack } from '../../components/layout/Stack';
import { NewPinForm } from './NewPinForm';

/** Sets a wallet's first PIN. */
export function SetPinForm({ onDone }: { onDone?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text>{t('security.setPinHelp')}</Text>
      <NewPinForm
        action={t('security.savePin')}
        onSubmit={async (pin) => {
          await savePin({ pin });
          toast.success(t('security.pinSaved'));
          onDone?.();
        }}
      />
    </Stack>
  );
}
