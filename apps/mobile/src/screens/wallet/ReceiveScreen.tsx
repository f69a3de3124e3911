import { personName } from '@lcs/client/format';
import { RADIUS, SPACE } from '@lcs/client/tokens';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { toast } from 'sonner-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { shareText } from '../../services/share';
import { formatAddress, walletCode } from './wallet.model';

const CODE_SIZE = 232;

/** It needs no connection: the code is drawn from the saved account. */
export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const me = useMe();
  const number = formatAddress(me.walletNumber);
  const copy = (): Promise<unknown> =>
    setStringAsync(me.walletNumber).then(() => toast.success(t('common.copied')), toastError);
  return (
    <Screen
      title={t('wallet.receive.title')}
      footer={
        <Button
          icon={HandCoins}
          label={t('wallet.requests.ask')}
          onPress={() => openLink('/wallet/requests/new')}
        />
      }
    >
      <Card>
        <Text variant="heading" centered>
          {personName(me)}
        </Text>
        <View accessible role="img" aria-label={t('wallet.receive.code')} style={styles.code}>
          <QRCode value={walletCode(me.walletNumber)} size={CODE_SIZE} quietZone={SPACE.section} />
        </View>
        <Stack gap="none">
          <Text variant="caption" centered>
            {t('wallet.receive.number')}
          </Text>
          <Text variant="title" role="none" centered selectable>
            {number}
          </Text>
        </Stack>
        <Row>
          <Button
            kind="secondary"
            style={styles.action}
            icon={Copy}
            label={t('common.copy')}
            onPress={copy}
          />
          <Button
            kind="secondary"
            style={styles.action}
            icon={Share}
            label={t('common.share')}
            onPress={() =>
              shareText(t('wallet.receive.message', { name: me.name, number })).catch(toastError)
            }
          />
        </Row>
      </Card>
      <Text variant="caption" centered>
        {t('wallet.receive.help')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  action: { flex: 1 },
});
