import { connection } from '@lcs/client/connection';
import { NavigationContainerRefContext } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmergencyCalls } from '../../components/common/EmergencyCalls';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { storeUrl } from '../../config/version';
import { useToken } from '../../context/session';
import { SosButton } from '../../screens/ambulance/public';

/** Asks once a run for the update that the server wants, and never stands in the way of an SOS. */
export function UpdateLive(): ReactNode {
  const { t } = useTranslation();
  const root = use(NavigationContainerRefContext);
  const isSignedIn = useToken() !== undefined;
  const [step, setStep] = useState<'unasked' | 'asking' | 'asked'>('unasked');

  useEffect(() => {
    const isInEmergency = (): boolean => root?.getCurrentRoute()?.name === 'Ambulance';
    connection.onOutdated = () =>
      setStep((now) => (now === 'unasked' && !isInEmergency() ? 'asking' : now));
    return root?.addListener('state', () =>
      setStep((now) => (now === 'asking' && isInEmergency() ? 'asked' : now)),
    );
  }, [root]);

  return (
    <Sheet
      visible={step === 'asking'}
      title={t('device.update.title')}
      onClose={() => setStep('asked')}
    >
      <Text>{t('device.update.help')}</Text>
      <Button
        icon={Download}
        label={t('device.update.open')}
        onPress={() => Linking.openURL(storeUrl()).catch(toastError)}
      />
      {isSignedIn ? <SosButton /> : <EmergencyCalls />}
    </Sheet>
  );
}
