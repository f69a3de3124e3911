import {
  listingCategory,
  listingCondition,
  listingForm,
  MAX_LISTING_PHOTOS,
  type ListingCategory,
  type ListingCondition,
} from '@lcs/contracts/api/market';
import { discountPercent } from '@lcs/contracts/rules/discount';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { publishListing } from '../../api/market/market';
import { AmountField } from '../../components/forms/AmountField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { SelectField } from '../../components/forms/SelectField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { PhotoField } from '../../components/media/PhotoField';
import { PostFields } from '../../components/post/PostFields';
import { useShowPublished } from '../../components/post/useShowPublished';
import { useBrowsedCity } from '../../context/session';
import { useDraftForm } from '../../hooks/useDraftForm';

const prices = listingForm.shape;

export function NewListingScreen(): ReactNode {
  const { t } = useTranslation();
  const showPublished = useShowPublished('ListingDetail');
  const [clientId] = useState(() => randomUUID());
  const form = useDraftForm('listing', {
    schema: listingForm,
    unsaved: ['photos'],
    initial: {
      photos: [] as string[],
      title: '',
      description: '',
      condition: '' as ListingCondition | '',
      category: '' as ListingCategory | '',
      price: '',
      originalPrice: '',
      city: useBrowsedCity(),
    },
    onSubmit: (draft) => publishListing(draft, clientId).then(showPublished),
  });
  const price = prices.price.safeParse(form.values.price).data;
  const percent =
    price && discountPercent(price, prices.originalPrice.safeParse(form.values.originalPrice).data);
  return (
    <Screen
      title={t('market.sell')}
      footer={<SubmitButton form={form} isLong label={t('common.publish')} />}
    >
      <PhotoField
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
    </Screen>
  );
}
