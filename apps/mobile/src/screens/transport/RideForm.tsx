import { useSchemaForm } from '@lcs/client/form';
import { TRIP_KINDS, TRIP_MODES, tripRoutes, type Trip } from '@lcs/contracts/api/trips';
import { typed } from '@lcs/contracts/fields';
import { CITY_BY_ID } from '@lcs/contracts/rules/cities';
import {
  cityFare,
  formatPoint,
  nearestCity,
  parsePoint,
  type Point,
} from '@lcs/contracts/rules/geography';
import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestTrip } from '../../api/transport/trips';
import { IconButton } from '../../components/common/Button';
import { Fact } from '../../components/common/Card';
import { FilterChips } from '../../components/common/Chips';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { PlaceMap } from '../../components/map/PlaceMap';
import { useBrowsedCity } from '../../context/session';
import { currentPosition } from '../../services/location';
import { OfferChoice } from './OfferChoice';
import { distanceText, fareText, pinsOf } from './tripText';

type End = 'pickup' | 'dropoff';

const SCHEMA = tripRoutes.request.body.extend({
  pickup: typed(parsePoint),
  dropoff: typed(parsePoint),
});
const MOST_OF_LIBYA = [CITY_BY_ID.tripoli, CITY_BY_ID.tobruk, CITY_BY_ID.sabha];

function pointIn(text: string): Point | undefined {
  const parsed = parsePoint(text);
  return parsed.ok ? parsed.value : undefined;
}

export function RideForm({ title, links }: { title: string; links: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useBrowsedCity();
  const [placing, setPlacing] = useState<End>('pickup');
  const form = useSchemaForm({
    schema: SCHEMA,
    initial: {
      kind: 'city' as Trip['kind'],
      mode: 'private' as Trip['mode'],
      pickup: '',
      dropoff: '',
      offerId: undefined as string | undefined,
    },
    onSubmit: async (body) => navigation.navigate('Trip', { id: (await requestTrip(body)).id }),
  });
  const { kind, mode } = form.values;
  const [pickup, dropoff] = [pointIn(form.values.pickup), pointIn(form.values.dropoff)];

  function place(end: End, point: Point): void {
    form.field(end).onChange(formatPoint(point));
    setPlacing('dropoff');
  }

  const endField = (end: End): ReactNode => (
    <TextField
      label={t(`transport.${end}`)}
      leftToRight
      placeholder={t('transport.pointHint')}
      keyboardType="numbers-and-punctuation"
      suffix={
        <IconButton
          bare
          glyph={LocateFixed}
          ink="accent"
          label={t(`transport.here.${end}`)}
          onPress={() => currentPosition().then((point) => place(end, point), toastError)}
        />
      }
      {...form.field(end)}
    />
  );

  const footer = (
    <>
      {pickup && dropoff && kind === 'city' && (
        <Fact
          total
          label={t('transport.estimateFor', { distance: distanceText(pickup, dropoff) })}
          value={fareText(cityFare(pickup, dropoff))}
        />
      )}
      <SubmitButton form={form} isLong label={t('transport.request')} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {links}
      <ChoiceField
        label={t('transport.kind')}
        options={TRIP_KINDS.map((value) => ({ value, label: t(`transport.kinds.${value}`) }))}
        {...form.field('kind')}
      />
      <PlaceMap
        key={`${kind}${city}`}
        around={kind === 'city' ? [CITY_BY_ID[city]] : MOST_OF_LIBYA}
        pins={pinsOf({ pickup, dropoff })}
        onPick={(point) => place(placing, point)}
      />
      <FilterChips
        options={(['pickup', 'dropoff'] as const).map((value) => ({
          value,
          label: t(`transport.tapFor.${value}`),
        }))}
        value={placing}
        onChange={setPlacing}
      />
      {endField('pickup')}
      {endField('dropoff')}
      <ChoiceField
        label={t('transport.mode')}
        options={TRIP_MODES.map((value) => ({ value, label: t(`transport.modes.${value}`) }))}
        {...form.field('mode')}
      />
      {pickup && dropoff && kind === 'intercity' && (
        <OfferChoice
          from={nearestCity(pickup).id}
          to={nearestCity(dropoff).id}
          mode={mode}
          {...form.field('offerId')}
        />
      )}
      <Text variant="caption">{t('transport.cash')}</Text>
    </Screen>
  );
}
