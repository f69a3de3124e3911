import { formatMoney, personName } from '@lcs/client/format';
import { RADIUS, SPACE } from '@lcs/client/tokens';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Row, SplitRow, Stack } from '../../components/layout/Stack';
import {
  formatAddress,
  walletCode,
  type WalletCode,
} from '../../components/money/walletCode.model';
import { useMe } from '../../context/session';
import { copyText } from '../../services/clipboard';
import { printPage } from '../../services/print';
import { shareText } from '../../services/share';
import { posterOf } from './poster';

const CODE_SIZE = 232;
const LEAST_NUMBER_WIDTH = 100;

/** It needs no connection: the code is drawn from the saved account. */
export function CodeCard({ code }: { code: WalletCode }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMe();
  const { to, amount, note } = code;
  const number = formatAddress(to);
  const message = amount
    ? t('wallet.receive.amountMessage', { name, number, amount })
    : t('wallet.receive.message', { name, number });
  const buttons = (
    <Row gap="xs">
      <IconButton
        glyph={Copy}
        label={t('common.copy')}
        onPress={() => copyText(to).catch(toastError)}
      />
      <IconButton
        glyph={Share}
        label={t('common.share')}
        onPress={() => shareText(message).catch(toastError)}
      />
      <IconButton
        glyph={Printer}
        label={t('wallet.receive.poster')}
        onPress={() => posterOf(t, name, code).then(printPage).catch(toastError)}
      />
    </Row>
  );
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" centered>
          {personName({ name })}
        </Text>
        {amount !== undefined && (
          <Text variant="title" role="none" ink="accent" centered>
            {formatMoney(amount)}
          </Text>
        )}
        {note ? <Text centered>{note}</Text> : null}
      </Stack>
      <View accessible role="img" aria-label={t('wallet.receive.code')} style={styles.code}>
        <QRCode value={walletCode(code)} size={CODE_SIZE} quietZone={SPACE.section} />
      </View>
      <SplitRow end={buttons} leastWidth={LEAST_NUMBER_WIDTH}>
        <Text variant="caption">{t('wallet.receive.number')}</Text>
        <Text variant="heading" role="none" selectable>
          {number}
        </Text>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
});
