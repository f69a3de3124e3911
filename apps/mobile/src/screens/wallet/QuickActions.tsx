import { RADIUS, SPACE, type Tone } from '@lcs/client/tokens';
import { links, type AppLink } from '@lcs/contracts/links';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, RowGroup } from '../../components/common/Card';
import { IconSquare, type Glyph } from '../../components/common/Icon';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { ListRow } from '../../components/list/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';

const EVERYDAY = [
  { name: 'transfer', path: links.transfer(), icon: ArrowUpRight, tone: 'accent' },
  { name: 'receive', path: links.receive(), icon: QrCode, tone: 'green' },
  { name: 'topup', path: links.newTopUp(), icon: CirclePlus, tone: 'blue' },
  { name: 'cashout', path: links.newCashOut(), icon: Banknote, tone: 'purple' },
] as const;
const OCCASIONAL = [
  { name: 'requests', path: links.paymentRequests(), icon: HandCoins, tone: 'amber' },
  { name: 'gifts', path: links.gifts(), icon: Gift, tone: 'pink' },
  { name: 'statement', path: links.statement(), icon: FileSpreadsheet, tone: 'teal' },
  { name: 'verification', path: links.verification(), icon: BadgeCheck, tone: 'blue' },
] as const;

interface TileProps {
  label: string;
  icon: Glyph;
  tone: Tone;
  onPress: () => void;
}

function Tile({ label, icon, tone, onPress }: TileProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <IconSquare glyph={icon} tone={tone} />
      <Text variant="small" ink="body" centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** One row, so that the history starts on the first screen. The rest open from its last tile. */
export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [showsMore, setShowsMore] = useState(false);

  function open(path: AppLink): void {
    setShowsMore(false);
    openLink(path);
  }

  return (
    <>
      <Card style={styles.tiles}>
        {EVERYDAY.map(({ name, path, ...look }) => (
          <Tile
            key={name}
            {...look}
            label={t(`wallet.actions.${name}`)}
            onPress={() => open(path)}
          />
        ))}
        <Tile
          icon={Ellipsis}
          tone="grey"
          label={t('common.more')}
          onPress={() => setShowsMore(true)}
        />
      </Card>
      <Sheet visible={showsMore} title={t('common.more')} onClose={() => setShowsMore(false)}>
        <RowGroup>
          {OCCASIONAL.map(({ name, path, ...look }) => (
            <ListRow
              key={name}
              {...look}
              title={t(`wallet.actions.${name}`)}
              meta={t(`wallet.actionsHelp.${name}`)}
              onPress={() => open(path)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the tiles onto a second row.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
});
