import { cityName, formatDay, formatMoney, metaLine } from '@lcs/client/format';
import type { Status } from '@lcs/client/statuses';
import { SPACE } from '@lcs/client/tokens';
import type { Listing } from '@lcs/contracts/api/market';
import { links } from '@lcs/contracts/links';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconSquare } from '../../components/common/Icon';
import { Pill, StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { largestSizeFor } from '../../components/common/text.model';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { Photo } from '../../components/media/Photo';
import { shownStatus } from '../../components/post/PostScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTheme } from '../../theme/theme';

const THUMBNAIL = 72;

export function listingStatus({ status }: Listing): Status {
  return status === 'active' ? 'for_sale' : status;
}

export function Discount({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { originalPrice, discountPercent: percent } = listing;
  if (originalPrice === null) return null;
  return (
    <>
      <Text variant="caption" aria-label={t('market.was', { originalPrice })} style={styles.struck}>
        {formatMoney(originalPrice)}
      </Text>
      {percent !== 0 && <Pill tone="green" label={t('market.percentOff', { percent })} />}
    </>
  );
}

export function ListingRow({ listing, isMine }: { listing: Listing; isMine?: boolean }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [thumbnailUrl] = listing.thumbnails;
  const { width, fontScale } = useWindowDimensions();
  const { type } = useTheme();
  const amounts = `${formatMoney(listing.price)} ${formatMoney(listing.originalPrice ?? 0)}`;
  // An amount too long for the room beside the picture goes beneath it, and so stays on one line.
  const fitsBeside =
    largestSizeFor(amounts, width - THUMBNAIL - SPACE.md) >= type.amount.fontSize * fontScale;
  const prices = (
    <Row wrap style={styles.prices}>
      <Text variant="amount" ink="accent">
        {formatMoney(listing.price)}
      </Text>
      {isMine ? (
        <StatusTag status={shownStatus(listing, listingStatus(listing))} />
      ) : (
        <Discount listing={listing} />
      )}
    </Row>
  );
  return (
    <RowCard
      leading={
        thumbnailUrl ? (
          <Photo url={thumbnailUrl} style={styles.thumbnail} />
        ) : (
          <IconSquare glyph={Package} tone="grey" size={THUMBNAIL} />
        )
      }
      title={listing.title}
      meta={metaLine(
        t(`market.filters.${listing.condition}`),
        isMine ? cityName(listing.city) : formatDay(listing.createdAt),
      )}
      detail={fitsBeside && prices}
      trailing={null}
      onPress={() => openLink(links.listing(listing.id))}
    >
      {!fitsBeside && prices}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
  prices: { rowGap: 0, paddingTop: 2 },
  struck: { textDecorationLine: 'line-through' },
});
