import { useSchemaForm } from '@lcs/client/form';
import {
  listingCategory,
  listingSort,
  priceRangeForm,
  type ListingCategory,
  type ListingSort,
} from '@lcs/contracts/api/market';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chips';
import { Sheet } from '../../components/common/Sheet';
import { AmountField, typedOrBlank } from '../../components/forms/AmountField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ButtonRow } from '../../components/layout/Stack';

const schema = priceRangeForm.safeExtend({
  category: listingCategory.optional(),
  sort: listingSort.optional(),
});
export type Refinement = Partial<z.output<typeof schema>>;

interface Values {
  category: ListingCategory | undefined;
  sort: ListingSort | undefined;
  minPrice: string;
  maxPrice: string;
}

function valuesOf({ category, sort, minPrice, maxPrice }: Refinement): Values {
  return { category, sort, minPrice: typedOrBlank(minPrice), maxPrice: typedOrBlank(maxPrice) };
}

export function countOf(refinement: Refinement): number {
  return Object.values(refinement).filter((chosen) => chosen !== undefined).length;
}

/** Opens the market's category, price range and order, and says how many are chosen. */
export function RefineChip({
  value,
  onChange,
}: {
  value: Refinement;
  onChange: (refinement: Refinement) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const form = useSchemaForm({ schema, initial: valuesOf(value), onSubmit: apply });
  const chosen = countOf(value);

  function apply(refinement: Refinement): void {
    onChange(refinement);
    setOpen(false);
  }
  function open(): void {
    form.reset(valuesOf(value));
    setOpen(true);
  }

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={chosen > 0 ? t('market.refined', { chosen }) : t('market.refine')}
        selected={chosen > 0}
        onPress={open}
      />
      <Sheet visible={isOpen} title={t('market.refineTitle')} onClose={() => setOpen(false)}>
        <ChoiceField
          label={t('market.sort')}
          options={listingSort.options.map((sort) => ({
            value: sort === 'newest' ? undefined : sort,
            label: t(`market.sorts.${sort}`),
          }))}
          {...form.field('sort')}
        />
        <ChoiceField
          label={t('market.category')}
          options={[undefined, ...listingCategory.options].map((category) => ({
            value: category,
            label: t(category ? `market.categories.${category}` : 'market.anyCategory'),
          }))}
          {...form.field('category')}
        />
        <AmountField label={t('market.minPrice')} placeholder="" {...form.field('minPrice')} />
        <AmountField label={t('market.maxPrice')} placeholder="" {...form.field('maxPrice')} />
        <ButtonRow>
          <SubmitButton form={form} label={t('market.showResults')} />
          <Button kind="secondary" label={t('common.clear')} onPress={() => apply({})} />
        </ButtonRow>
      </Sheet>
    </>
  );
}
