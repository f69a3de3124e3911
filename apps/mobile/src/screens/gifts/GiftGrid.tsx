import { clamp } from '@lcs/client/clamp';
import { formatMoney } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import type { Gift } from '@lcs/contracts/api/gifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Bone, Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Stack';
import { GiftPicture } from '../../components/money/GiftArt';
import { makeStyles } from '../../theme/theme';

/** The width that one tile needs at the normal text size. */
const TILE_WIDTH = 80;
const MOST_COLUMNS = 4;
const ART_SIZE = 60;

interface Props {
  gifts: Gift[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

export function GiftGrid({ gifts, chosenId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = clamp(Math.floor(width / (TILE_WIDTH * fontScale)), 1, MOST_COLUMNS);
  return (
    <View role="radiogroup" aria-label={t('gifts.choose')} style={styles.grid}>
      {gifts.map(({ id, name, price, drawing }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          onPress={() => onChoose(id)}
          style={[
            styles.tile,
            { width: `${Math.floor(100 / columns)}%` },
            id === chosenId && styles.chosen,
          ]}
        >
          <GiftPicture drawing={drawing} size={ART_SIZE} />
          <Text variant="small" centered numberOfLines={2} style={styles.name}>
            {inLanguage(name)}
          </Text>
          <Text variant="small" ink="accent" centered>
            {formatMoney(price)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function GiftGridSkeleton(): ReactNode {
  const line = (
    <Row style={useStyles().bones}>
      {Array.from({ length: MOST_COLUMNS }, (_, index) => (
        <Bone key={index} width={ART_SIZE} height={ART_SIZE} />
      ))}
    </Row>
  );
  return (
    <Skeleton>
      {line}
      {line}
      <Bone height={ART_SIZE} />
    </Skeleton>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.tones.accent, backgroundColor: wash(colors.tones.accent) },
  bones: { justifyContent: 'space-around', paddingBottom: SPACE.section },
  name: { marginTop: SPACE.xs, flexGrow: 1 },
}));
