import { useSchemaForm } from '@lcs/client/form';
import { cityName, formatMoney } from '@lcs/client/format';
import { driverRoutes } from '@lcs/contracts/api/drivers';
import { typedAmount } from '@lcs/contracts/fields';
import type { CityId } from '@lcs/contracts/rules/cities';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setOffer, useMyOffers, useRemoveOffer } from '../../api/transport/driving';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { toastError } from '../../components/common/toasts';
import { AmountField } from '../../components/forms/AmountField';
import { CityField } from '../../components/forms/cityPickers';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useBrowsedCity } from '../../context/session';

const SCHEMA = driverRoutes.setOffer.body.extend({ price: typedAmount });

function PriceForm(): ReactNode {
  const { t } = useTranslation();
  const initial = { from: useBrowsedCity(), to: '' as CityId | '', price: '' };
  const form = useSchemaForm({
    schema: SCHEMA,
    initial,
    onSubmit: (body): Promise<void> => setOffer(body).then(() => form.reset(initial)),
  });
  return (
    <Card>
      <CityField label={t('transport.from')} {...form.field('from')} />
      <CityField label={t('transport.to')} {...form.field('to')} />
      <AmountField
        label={t('transport.seatPrice')}
        hint={t('transport.bothWays')}
        {...form.field('price')}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Card>
  );
}

export function SeatPricesScreen(): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveOffer();
  return (
    <ListScreen
      title={t('transport.seatPrices')}
      query={useMyOffers()}
      header={<PriceForm />}
      empty={{ icon: Tags, title: t('transport.noPrices'), help: t('transport.noPricesHelp') }}
      renderItem={({ id, from, to, price }) => (
        <RowCard
          icon={Tags}
          title={t('transport.between', { from: cityName(from), to: cityName(to) })}
          meta={formatMoney(price)}
          trailing={
            <IconButton
              bare
              glyph={Trash}
              ink="red"
              label={t('common.delete')}
              onPress={() => remove.mutate({ params: { id } }, { onError: toastError })}
            />
          }
        />
      )}
    />
  );
}
