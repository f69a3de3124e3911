import { RADIUS, SPACE } from '@lcs/client/tokens';
import type { Video } from '@lcs/contracts/api/videos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/common/Text';
import { Row } from '../../../components/layout/Stack';
import { GiftArt } from '../../../components/money/GiftArt';
import { makeStyles } from '../../../theme/theme';
import { useCountText } from '../useCountText';

const KINDS_SHOWN = 3;

/** The gifts that a video has been sent. Who sent them is for its author alone. */
export function GiftStrip({ gifts = [] }: Partial<Pick<Video, 'gifts'>>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const countText = useCountText();
  if (gifts.length === 0) return null;
  return (
    <Row gap="xs" style={styles.strip}>
      {gifts.slice(0, KINDS_SHOWN).map(({ giftId }) => (
        <GiftArt key={giftId} giftId={giftId} size={26} />
      ))}
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {t('videos.giftsSent', {
          total: countText(gifts.reduce((total, { count }) => total + count, 0)),
        })}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    alignSelf: 'flex-start',
    padding: SPACE.xs,
    paddingEnd: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
