import { cityName, formatMoney } from '@lcs/client/format';
import { marketRoutes, type Listing } from '@lcs/contracts/api/market';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListing, useListingAction } from '../../api/market/market';
import { LISTINGS } from '../../api/posts/outdated';
import { withdraw } from '../../api/posts/withdraw';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { toastError } from '../../components/common/toasts';
import { ButtonRow, Row } from '../../components/layout/Stack';
import { PayButton } from '../../components/money/PayButton';
import { ChatButton } from '../../components/post/ChatButton';
import { ConfirmButton } from '../../components/post/ConfirmButton';
import { PostScreen } from '../../components/post/PostScreen';
import { Gallery } from './Gallery';
import { Discount, listingStatus } from './ListingRow';

function SoldButton({ listing: { id, status } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const step = status === 'sold' ? 'relist' : 'markSold';
  const change = useListingAction(marketRoutes[step]);
  return step === 'markSold' ? (
    <ConfirmButton
      label={t('market.markSold')}
      warning={t('market.markSoldWarning')}
      onConfirm={() => change.mutateAsync({ params: { id } })}
    />
  ) : (
    <Button
      kind="secondary"
      label={t('market.relist')}
      busy={change.isPending}
      onPress={() => change.mutate({ params: { id } }, { onError: toastError })}
    />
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
        ownership: {
          editLink: links.editListing(listing.id),
          deleteQuestion: { title: t('market.remove'), message: t('market.removeWarning') },
          onDelete: () => withdraw(marketRoutes.remove, listing.id, ...LISTINGS),
        },
        footer:
          listing.sellerId === myId
            ? listing.status !== 'removed' && <SoldButton listing={listing} />
            : listing.status === 'active' && (
                <ButtonRow>
                  <ChatButton
                    userId={listing.sellerId}
                    label={t('market.chat')}
                    opening={t('market.opening', { title: listing.title, price: listing.price })}
                  />
                  <PayButton userId={listing.sellerId} note={listing.title} />
                </ButtonRow>
              ),
      })}
    />
  );
}
