import { RADIUS, SPACE } from '@lcs/client/tokens';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconSquare } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Each name is also the action's path under `/wallet`. */
const ACTIONS = [
  { name: 'transfer', glyph: ArrowUpRight, tone: 'accent' },
  { name: 'receive', glyph: QrCode, tone: 'green' },
  { name: 'topup', glyph: CirclePlus, tone: 'blue' },
  { name: 'cashout', glyph: Banknote, tone: 'purple' },
  { name: 'requests', glyph: HandCoins, tone: 'amber' },
  { name: 'gifts', glyph: Gift, tone: 'pink' },
  { name: 'statement', glyph: FileSpreadsheet, tone: 'teal' },
  { name: 'verification', glyph: BadgeCheck, tone: 'blue' },
] as const;

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Card style={styles.grid}>
      {ACTIONS.map(({ name, ...icon }) => (
        <Touchable key={name} onPress={() => openLink(`/wallet/${name}`)} style={styles.action}>
          <IconSquare {...icon} />
          <Text variant="small" ink="body" centered maxFontSizeMultiplier={1.4}>
            {t(`wallet.actions.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACE.xs },
  action: {
    width: '25%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
