import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useEmergencyNumbers } from '../../api/ambulance/requests';
import { Row, Stack } from '../layout/Stack';
import { Button } from './Button';
import { Text } from './Text';
import { toastFailure } from './toasts';

/** Needs no account or network. `urgent` makes each number a full, red button. */
export function EmergencyCalls({ urgent }: { urgent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const dial = (number: string): Promise<unknown> =>
    Linking.openURL(`tel:${number}`).catch(() =>
      toastFailure(t('ambulance.cannotDial', { number })),
    );
  return (
    <Stack gap="sm">
      <Text variant="label" ink="body">
        {t('ambulance.callHeading')}
      </Text>
      <Row wrap>
        {useEmergencyNumbers().map((number) => (
          <Button
            key={number}
            kind={urgent ? 'danger' : 'caution'}
            icon={Phone}
            compact={!urgent}
            label={urgent ? t('ambulance.call', { number }) : number}
            spokenLabel={t('ambulance.call', { number })}
            style={{ flexGrow: 1, flexBasis: urgent ? '100%' : 'auto' }}
            onPress={() => dial(number)}
          />
        ))}
      </Row>
    </Stack>
  );
}
