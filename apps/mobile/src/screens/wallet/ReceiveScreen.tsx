import { personName } from '@lcs/client/format';
import { RADIUS, SPACE } from '@lcs/client/tokens';
import { links } from '@lcs/contracts/links';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow, Stack } from '../../components/layout/Stack';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/share';
import { formatAddress, walletCode } from './wallet.model';

const CODE_SIZE = 232;

/** It needs no connection: the code is drawn from the saved account. */
export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const me = useMe();
  const number = formatAddress(me.walletNumber);
  return (
    <Screen
      title={t('wallet.receive.title')}
      footer={
        <Button
          icon={HandCoins}
          label={t('wallet.requests.ask')}
          onPress={() => openLink(links.askForMoney())}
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
        <ButtonRow>
          <Button
            kind="secondary"
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyText(me.walletNumber).catch(toastError)}
          />
          <Button
            kind="secondary"
            icon={Share}
            label={t('common.share')}
            onPress={() =>
              shareText(t('wallet.receive.message', { name: me.name, number })).catch(toastError)
            }
          />
        </ButtonRow>
      </Card>
      <Text variant="caption" centered>
        {t('wallet.receive.help')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
});
