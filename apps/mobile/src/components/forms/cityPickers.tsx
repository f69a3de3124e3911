import type { Binding } from '@lcs/client/form';
import { cityName } from '@lcs/client/format';
import { CITY_IDS, type CityId } from '@lcs/contracts/rules/cities';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useBrowsedCity } from '../../context/session';
import { Chip, type Option } from '../common/Chips';
import { PickerSheet, SelectField } from './SelectField';

function cityOptions(): Option<CityId>[] {
  return CITY_IDS.map((value) => ({ value, label: cityName(value) }));
}

export function CityField<Value extends CityId | ''>({
  label,
  ...binding
}: Binding<Value> & { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      label={label ?? t('common.city')}
      icon={MapPin}
      options={cityOptions() as Option<Value>[]}
      {...binding}
    />
  );
}

/** Changes the city being browsed, not the profile. */
export function CitySwitch(): ReactNode {
  const { t } = useTranslation();
  const city = useBrowsedCity();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip icon={MapPin} label={cityName(city)} onPress={() => setOpen(true)} />
      <PickerSheet
        title={t('common.browseCity')}
        visible={isOpen}
        onClose={() => setOpen(false)}
        options={cityOptions()}
        value={city}
        onChange={(browsedCity) => useAccount.setState({ browsedCity })}
      />
    </>
  );
}
