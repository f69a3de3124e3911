import { formatMoney } from '@lcs/client/format';
import { useSchemaForm, type Form } from '@lcs/client/form';
import {
  MAX_LANDMARK_LENGTH,
  TRIP_KINDS,
  TRIP_MODES,
  tripRoutes,
  type Trip,
} from '@lcs/contracts/api/trips';
import { typed } from '@lcs/contracts/fields';
import { CITY_BY_ID } from '@lcs/contracts/rules/cities';
import {
  cityFare,
  formatPoint,
  kindFor,
  nearestCity,
  parsePoint,
  type Point,
} from '@lcs/contracts/rules/geography';
import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestTrip } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Fact } from '../../components/common/Card';
import { FilterChips } from '../../components/common/Chips';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField, CitySwitch } from '../../components/forms/cityPickers';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { PlaceMap } from '../../components/map/PlaceMap';
import { useBrowsedCity } from '../../context/session';
import { currentPosition } from '../../services/location';
import { OfferChoice, OfferHint } from './OfferChoice';
import { pointIn } from './ride.model';
import { distanceText, pinsOf } from './tripText';

type End = 'pickup' | 'dropoff';

const SCHEMA = tripRoutes.request.body.extend({
  pickup: typed(parsePoint),
  dropoff: typed(parsePoint),
});
const MOST_OF_LIBYA = [CITY_BY_ID.tripoli, CITY_BY_ID.tobruk, CITY_BY_ID.sabha];

const BLANK = {
  kind: 'city' as Trip['kind'],
  mode: 'private' as Trip['mode'],
  pickup: '',
  dropoff: '',
  note: '',
  offerId: undefined as string | undefined,
};

type RideFields = Form<typeof BLANK>;

/** The points stay until the trip starts, so one that nobody takes can be asked for again. */
export function useRideForm(active: Trip | undefined): RideFields {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: SCHEMA,
    initial: BLANK,
    onSubmit: async (body) => navigation.navigate('Trip', { id: (await requestTrip(body)).id }),
  });
  const hasStarted = active?.status === 'started';
  const clear = useEffectEvent(() => form.reset(BLANK));
  useEffect(() => {
    if (hasStarted) clear();
  }, [hasStarted]);
  return form;
}

interface Props {
  title: string;
  actions: ReactNode;
  links: ReactNode;
  form: RideFields;
}

export function RideForm({ title, actions, links, form }: Props): ReactNode {
  const { t } = useTranslation();
  const city = useBrowsedCity();
  const [placing, setPlacing] = useState<End>('pickup');
  const { kind, mode } = form.values;
  const [pickup, dropoff] = [pointIn(form.values.pickup), pointIn(form.values.dropoff)];
  const points = { pickup, dropoff };
  const pins = pinsOf(points);
  const isInCity = kind === 'city' && pins.some((pin) => nearestCity(pin).id === city);
  const fittingKind = (pickup && dropoff && kindFor(pickup, dropoff)) ?? kind;
  const wholeArea = kind === 'city' ? [CITY_BY_ID[city]] : MOST_OF_LIBYA;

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

  const cityField = (end: End): ReactNode => (
    <CityField
      label={t(end === 'pickup' ? 'transport.from' : 'transport.to')}
      value={points[end] ? nearestCity(points[end]).id : ''}
      onChange={(id) => id && place(end, CITY_BY_ID[id])}
    />
  );

  const journey = pickup &&
    dropoff &&
    kind === 'intercity' && { from: nearestCity(pickup).id, to: nearestCity(dropoff).id, mode };
  const needsOffer = journey && !form.values.offerId;
  const footer = (
    <>
      {pickup && dropoff && kind === 'city' && fittingKind === 'city' && (
        <Fact
          total
          label={t('transport.estimateFor', { distance: distanceText(pickup, dropoff) })}
          value={formatMoney(cityFare(pickup, dropoff))}
        />
      )}
      {journey && <OfferHint {...journey} offerId={form.values.offerId} />}
      <SubmitButton form={form} isLong={!needsOffer} label={t('transport.request')} />
    </>
  );

  return (
    <Screen title={title} actions={actions} footer={footer}>
      {links}
      <ChoiceField
        label={t('transport.kind')}
        options={TRIP_KINDS.map((value) => ({ value, label: t(`transport.kinds.${value}`) }))}
        {...form.field('kind')}
      />
      {kind === 'city' ? (
        <Row>
          <CitySwitch />
        </Row>
      ) : (
        <>
          {cityField('pickup')}
          {cityField('dropoff')}
        </>
      )}
      <PlaceMap
        key={`${kind}${city}`}
        around={isInCity ? pins : wholeArea}
        pins={pins}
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
      <Banner
        tone="amber"
        text={fittingKind !== kind && t(`transport.looksLike.${fittingKind}`)}
        action={{
          label: t(`transport.kinds.${fittingKind}`),
          onPress: () => form.field('kind').onChange(fittingKind),
        }}
      />
      {endField('pickup')}
      <TextField
        label={t('transport.landmarkField')}
        hint={t('transport.landmarkHint')}
        maxLength={MAX_LANDMARK_LENGTH}
        {...form.field('note')}
      />
      {endField('dropoff')}
      <ChoiceField
        label={t('transport.mode')}
        options={TRIP_MODES.map((value) => ({ value, label: t(`transport.modes.${value}`) }))}
        {...form.field('mode')}
      />
      {journey && <OfferChoice {...journey} {...form.field('offerId')} />}
      <Text variant="caption">{t('transport.cash.rider')}</Text>
    </Screen>
  );
}
