import { links } from '@lcs/contracts/links';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useWallet } from '../../api/wallet/wallet';
import { Button, IconButton } from '../../components/common/Button';
import type { Glyph } from '../../components/common/Icon';
import { OfflineStrip } from '../../components/common/Loaded';
import { ButtonRow, Row, Stack } from '../../components/layout/Stack';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Balances } from './Balances';
import { WalletAlerts } from './WalletAlerts';

/** On a narrower phone, the three buttons keep to one line only without them. */
const LEAST_WIDTH_FOR_ICONS = 350;

/** Home's card: the balance, and the things most likely to be done with it. */
export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { width } = useWindowDimensions();
  const ifRoom = (icon: Glyph): Glyph | undefined =>
    width < LEAST_WIDTH_FOR_ICONS ? undefined : icon;
  return (
    <>
      <Balances>
        {({ balance }) => (
          <Row>
            <Stack fill>
              <ButtonRow>
                <Button
                  compact
                  icon={ifRoom(balance > 0 ? ArrowUpRight : CirclePlus)}
                  label={t(balance > 0 ? 'wallet.actions.transfer' : 'wallet.actions.topup')}
                  onPress={() => openLink(balance > 0 ? links.transfer() : links.newTopUp())}
                />
                <Button
                  compact
                  kind="secondary"
                  icon={ifRoom(QrCode)}
                  label={t('wallet.actions.receive')}
                  onPress={() => openLink(links.receive())}
                />
              </ButtonRow>
            </Stack>
            <IconButton
              glyph={ScanLine}
              label={t('wallet.scan.open')}
              onPress={() => openLink(links.transfer({ by: 'scan' }))}
            />
          </Row>
        )}
      </Balances>
      <OfflineStrip query={useWallet()} />
      <WalletAlerts />
    </>
  );
}
