import { RADIUS } from '@lcs/client/tokens';
import type { Listing } from '@lcs/contracts/api/market';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Stack';
import { Photo } from '../../components/media/Photo';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { makeStyles } from '../../theme/theme';

/** With its ring each is 48 wide, so six fit on the narrowest phone. */
const THUMBNAIL = 40;

/** One photo, which a tap enlarges, over a row that chooses it. */
export function Gallery({ photos, thumbnails }: Pick<Listing, 'photos' | 'thumbnails'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);
  const labelOf = (index: number): string =>
    t('market.photoOf', { place: index + 1, total: photos.length });
  const url = photos[chosen];
  if (!url) return null;
  return (
    <>
      <Touchable aria-label={t('market.enlarge')} onPress={() => setEnlarged(true)}>
        <Photo url={url} label={labelOf(chosen)} contentFit="contain" style={styles.photo} />
      </Touchable>
      {isEnlarged && (
        <PhotoViewer url={url} label={labelOf(chosen)} onClose={() => setEnlarged(false)} />
      )}
      {photos.length > 1 && (
        <Row wrap gap="none" role="radiogroup" aria-label={t('market.photos')}>
          {thumbnails.map((each, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={labelOf(index)}
              aria-checked={index === chosen}
              onPress={() => setChosen(index)}
              style={[styles.choice, index === chosen && styles.chosen]}
            >
              <Photo url={each} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  choice: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.card },
  chosen: { borderColor: colors.tones.accent },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
}));
