import { call } from '@lcs/client/call';
import {
  listingCategory,
  listingCondition,
  listingForm,
  MAX_LISTING_PHOTOS,
  marketRoutes,
  type Listing,
} from '@lcs/contracts/api/market';
import { discountPercent } from '@lcs/contracts/rules/discount';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListing, withPhotos } from '../../api/market/market';
import { LISTINGS } from '../../api/posts/outdated';
import { AmountField, typedOrBlank } from '../../components/forms/AmountField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { SelectField } from '../../components/forms/SelectField';
import { PhotoField } from '../../components/media/PhotoField';
import { PostFields } from '../../components/post/PostFields';
import { EditScreen, PostFormScreen } from '../../components/post/PostFormScreen';
import { usePostForm } from '../../components/post/usePostForm';
import { useBrowsedCity } from '../../context/session';
import { backTo, replaceWith } from '../../utils/stackActions';

const prices = listingForm.shape;

function ListingForm({ listing }: { listing?: Listing }): ReactNode {
  const { t } = useTranslation();
  const city = useBrowsedCity();
  const form = usePostForm({
    name: 'listing',
    id: listing?.id,
    schema: listingForm,
    initial: {
      photos: listing?.photoIds ?? [],
      title: listing?.title ?? '',
      description: listing?.description ?? '',
      condition: listing?.condition ?? '',
      category: listing?.category ?? '',
      price: typedOrBlank(listing?.price),
      originalPrice: typedOrBlank(listing?.originalPrice),
      city: listing?.city ?? city,
    },
    create: (body) =>
      withPhotos(body.photos, (photos) => call(marketRoutes.create, { body: { ...body, photos } })),
    edit: ({ params, body }) =>
      withPhotos(body.photos, (photos) =>
        call(marketRoutes.edit, { params, body: { ...body, photos } }),
      ),
    outdates: LISTINGS,
    show: ({ id }) => (listing ? backTo : replaceWith)('ListingDetail', { id }),
  });
  const urls = listing?.photoIds.map((id, index) => [id, listing.thumbnails[index]]) ?? [];
  const price = prices.price.safeParse(form.values.price).data;
  const percent =
    price && discountPercent(price, prices.originalPrice.safeParse(form.values.originalPrice).data);
  return (
    <PostFormScreen title={t('market.sell')} form={form}>
      <PhotoField
        keeps
        urls={Object.fromEntries(urls) as Record<string, string>}
        label={t('market.photos')}
        hint={t('market.photosHint', { limit: MAX_LISTING_PHOTOS })}
        limit={MAX_LISTING_PHOTOS}
        {...form.field('photos')}
      />
      <PostFields
        form={form}
        titleExample={t('market.titleExample')}
        descriptionHint={t('market.descriptionHint')}
      />
      <ChoiceField
        label={t('market.condition')}
        options={listingCondition.options.map((value) => ({
          value,
          label: t(`market.filters.${value}`),
        }))}
        {...form.field('condition')}
      />
      <SelectField
        label={t('market.category')}
        options={listingCategory.options.map((value) => ({
          value,
          label: t(`market.categories.${value}`),
        }))}
        {...form.field('category')}
      />
      <AmountField label={t('market.price')} {...form.field('price')} />
      <AmountField
        label={t('market.originalPrice')}
        placeholder=""
        hint={percent ? t('market.percentOff', { percent }) : t('market.originalPriceHint')}
        {...form.field('originalPrice')}
      />
      <CityField {...form.field('city')} />
    </PostFormScreen>
  );
}

export function NewListingScreen(): ReactNode {
  return <ListingForm />;
}

export function EditListingScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <EditScreen query={useListing(route.params.id)}>
      {(listing) => <ListingForm listing={listing} />}
    </EditScreen>
  );
}
