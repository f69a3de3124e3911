import { call } from '@lcs/client/call';
import { formatMoney } from '@lcs/client/format';
import { giftSvg } from '@lcs/client/gifts/drawings';
import { inLanguage } from '@lcs/client/language';
import { usePages } from '@lcs/client/queries';
import {
  GIFT_DRAWINGS,
  giftDraft,
  giftRoutes,
  type Gift,
  type GiftDrawing,
} from '@lcs/contracts/api/gifts';
import { typedAmount } from '@lcs/contracts/fields';
import { amountToTyped } from '@lcs/contracts/rules/money';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EntryButton } from '../../components/ActionButton';
import { CheckField, SelectField, TextField } from '../../components/fields';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Written } from '../../components/text';
import { AmountField } from './AmountField';

const { name, cashable, drawing, isOffered } = giftDraft.shape;
const giftForm = z
  .object({ ...name.shape, price: typedAmount, cashable, cashRate: z.string(), drawing, isOffered })
  .transform(({ ar, en, cashRate, ...rest }): z.input<typeof giftDraft> => ({
    ...rest,
    name: { ar, en },
    cashRate: rest.cashable ? Number(cleanTyped(cashRate).replace(/[,٫]/, '.')) : 0,
  }))
  .pipe(giftDraft);

function Picture({ drawing: chosen }: { drawing: GiftDrawing }): ReactNode {
  return (
    <img
      alt=""
      width={52}
      height={52}
      src={`data:image/svg+xml,${encodeURIComponent(giftSvg(chosen))}`}
    />
  );
}

function GiftButton({ gift }: { gift?: Gift }): ReactNode {
  const { t } = useTranslation();
  const drawings = GIFT_DRAWINGS.map((value) => ({
    value,
    label: t(`funding.gifts.drawings.${value}`),
  }));
  return (
    <EntryButton
      name={gift && inLanguage(gift.name)}
      addLabel={t('funding.gifts.add')}
      schema={giftForm}
      initial={{
        ar: gift?.name.ar ?? '',
        en: gift?.name.en ?? '',
        price: gift ? amountToTyped(gift.price) : '',
        cashable: gift?.cashable ?? true,
        cashRate: String(gift?.cashRate || ''),
        drawing: gift?.drawing ?? 'parcel',
        isOffered: gift?.isOffered ?? true,
      }}
      onSubmit={(body) =>
        gift
          ? call(giftRoutes.change, { params: { id: gift.id }, body })
          : call(giftRoutes.add, { body })
      }
    >
      {(form) => (
        <>
          <TextField label={t('funding.nameAr')} {...form.field('ar')} />
          <TextField label={t('funding.nameEn')} {...form.field('en')} />
          <div className="pictured">
            <Picture drawing={form.values.drawing} />
            <SelectField
              label={t('funding.gifts.drawing')}
              options={drawings}
              {...form.field('drawing')}
            />
          </div>
          <AmountField
            label={t('funding.gifts.typedPrice')}
            hint={gift && t('funding.gifts.priceHint')}
            {...form.field('price')}
          />
          <CheckField label={t('funding.gifts.cashable')} {...form.field('cashable')} />
          {form.values.cashable && (
            <TextField
              label={t('funding.gifts.rate')}
              hint={t('funding.gifts.rateHint')}
              inputMode="decimal"
              {...form.field('cashRate')}
            />
          )}
          <CheckField label={t('funding.gifts.offered')} {...form.field('isOffered')} />
        </>
      )}
    </EntryButton>
  );
}

export function GiftsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div className="row">
        <GiftButton />
      </div>
      <Table
        query={usePages(giftRoutes.all)}
        empty={t('funding.gifts.none')}
        columns={[
          [
            t('common.name'),
            (gift) => (
              <div className="pictured">
                <Picture drawing={gift.drawing} />
                <Written tone="strong">{inLanguage(gift.name)}</Written>
              </div>
            ),
          ],
          [t('funding.gifts.price'), (gift) => formatMoney(gift.price)],
          [
            t('funding.gifts.rate'),
            (gift) => (gift.cashable ? gift.cashRate : t('funding.gifts.keepsake')),
          ],
          [t('funding.gifts.earned'), (gift) => formatMoney(gift.earned)],
          [
            t('common.status'),
            (gift) =>
              gift.isOffered ? (
                <StatusTag status="active" label={t('funding.gifts.offered')} />
              ) : (
                <StatusTag status="inactive" label={t('funding.gifts.withdrawn')} />
              ),
          ],
        ]}
        actions={(gift) => <GiftButton gift={gift} />}
      />
    </>
  );
}
