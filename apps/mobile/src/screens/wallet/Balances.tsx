import { errorText } from '@lcs/client/translations';
import type { WalletSummary } from '@lcs/contracts/api/wallet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Bone, Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { CardGlow } from '../../components/layout/Glow';
import { Row, Stack } from '../../components/layout/Stack';
import { spendable } from '../../components/money/spending.model';
import { toggleAmounts, useAmountsHidden, usePrivateMoney } from '../../context/hiddenAmounts';
import { makeStyles } from '../../theme/theme';

function Figures({ wallet }: { wallet: WalletSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isHidden } = useAmountsHidden();
  const money = usePrivateMoney();
  return (
    <Stack gap="none">
      <Row spread style={styles.labelRow}>
        <Text variant="caption">{t('wallet.balance')}</Text>
        <IconButton
          bare
          ink="muted"
          glyph={isHidden ? EyeOff : Eye}
          label={t(isHidden ? 'wallet.showAmounts' : 'wallet.hideAmounts')}
          onPress={toggleAmounts}
        />
      </Row>
      <Text testID="balance" variant="display" role="none">
        {money(spendable(wallet))}
      </Text>
      <Row wrap>
        <Icon glyph={Gift} ink="pink" size={16} />
        <Text variant="caption">{t('wallet.giftBalance')}</Text>
        <Text testID="giftBalance" variant="label">
          {money(wallet.giftBalance)}
        </Text>
      </Row>
      {wallet.held > 0 && (
        <Row wrap>
          <Icon glyph={Lock} ink="amber" size={16} />
          <Text variant="caption">{t('wallet.held')}</Text>
          <Text testID="held" variant="label">
            {money(wallet.held)}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

/** A card with both balances. It never shows a zero in place of a balance that did not load. */
export function Balances({
  children,
}: {
  children: (wallet: WalletSummary) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: wallet, error, refetch } = useWallet();
  if (wallet)
    return (
      <Card style={styles.card}>
        <CardGlow />
        <Figures wallet={wallet} />
        {children(wallet)}
      </Card>
    );
  if (error)
    return (
      <Banner
        tone="red"
        text={errorText(error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  return (
    <Card>
      <Skeleton>
        <Bone width="30%" />
        <Bone width="60%" height={38} />
        <Bone width="40%" />
        <Bone height={44} />
      </Skeleton>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderColor: colors.accentOutline },
  // The eye keeps its full target without making the row taller than its label.
  labelRow: { marginVertical: -10, marginEnd: -10, zIndex: 1 },
}));
