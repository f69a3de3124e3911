import { cityName, formatMoney } from '@lcs/client/format';
import { marketRoutes, type Listing } from '@lcs/contracts/api/market';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListing, useListingAction } from '../../api/market/market';
import { Card, Fact } from '../../components/common/Card';
import { ButtonRow, Row } from '../../components/layout/Stack';
import { ChatButton } from '../../components/post/ChatButton';
import { ConfirmButton } from '../../components/post/ConfirmButton';
import { PostScreen } from '../../components/post/PostScreen';
import { useLeaveDeleted } from '../../components/post/useLeaveDeleted';
import { Gallery } from './Gallery';
import { Discount, listingStatus } from './ListingRow';

function SellerButtons({ listing: { id, status } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const markSold = useListingAction(marketRoutes.markSold);
  const remove = useListingAction(marketRoutes.remove);
  const leave = useLeaveDeleted();
  return (
    <ButtonRow>
      {status === 'active' && (
        <ConfirmButton
          label={t('market.markSold')}
          warning={t('market.markSoldWarning')}
          onConfirm={() => markSold.mutateAsync({ params: { id } })}
        />
      )}
      <ConfirmButton
        kind="caution"
        label={t('market.remove')}
        warning={t('market.removeWarning')}
        onConfirm={() => remove.mutateAsync({ params: { id } }).then(leave)}
      />
    </ButtonRow>
  );
}

export function ListingDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <PostScreen
      title={t('market.listing')}
      targetType="listing"
      query={useListing(route.params.id)}
      partsOf={(listing, myId) => ({
        author: listing.seller,
        authorRole: t('market.seller'),
        status: listingStatus(listing),
        cover: <Gallery key={listing.id} {...listing} />,
        facts: (
          <Card>
            <Fact total label={t('market.price')} value={formatMoney(listing.price)} />
            {listing.originalPrice !== null && (
              <Fact
                label={t('market.beforeDiscount')}
                value={
                  <Row>
                    <Discount listing={listing} />
                  </Row>
                }
              />
            )}
            <Fact label={t('market.condition')} value={t(`market.filters.${listing.condition}`)} />
            <Fact label={t('market.category')} value={t(`market.categories.${listing.category}`)} />
            <Fact label={t('common.city')} value={cityName(listing.city)} />
          </Card>
        ),
        footer:
          listing.sellerId === myId ? (
            <SellerButtons listing={listing} />
          ) : (
            listing.status === 'active' && (
              <ChatButton userId={listing.sellerId} label={t('market.chat')} />
            )
          ),
      })}
    />
  );
}
