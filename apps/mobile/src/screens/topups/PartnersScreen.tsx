import { cityName } from '@lcs/client/format';
import { PARTNER_KINDS } from '@lcs/contracts/api/topups';
import type { StaticScreenProps } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartners } from '../../api/topups/topups';
import { Chip, FilterChips } from '../../components/common/Chips';
import { CitySwitch } from '../../components/forms/cityPickers';
import { Row } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { PartnerCard } from '../../components/money/Partners';
import { useBrowsedCity } from '../../context/session';

export function PartnersScreen({
  route,
}: StaticScreenProps<{ kind?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState(PARTNER_KINDS.find((each) => each === route.params?.kind));
  const browsed = useBrowsedCity();
  const [isEverywhere, setEverywhere] = useState(false);
  const city = isEverywhere ? undefined : browsed;
  const kinds = PARTNER_KINDS.map((value) => ({
    value,
    label: t(`funding.partners.all.${value}`),
  }));
  return (
    <ListScreen
      title={t('funding.partners.title')}
      query={usePartners({ kind, city })}
      controls={
        <>
          <Row wrap>
            {!isEverywhere && <CitySwitch />}
            <Chip
              role="checkbox"
              label={t('funding.partners.everywhere')}
              selected={isEverywhere}
              onPress={() => setEverywhere(!isEverywhere)}
            />
          </Row>
          <FilterChips
            options={[{ value: undefined, label: t('common.all') }, ...kinds]}
            value={kind}
            onChange={setKind}
          />
        </>
      }
      renderItem={(partner) => <PartnerCard partner={partner} />}
      empty={{
        icon: Landmark,
        title: t('funding.partners.none'),
        help: city
          ? t('funding.partners.noneIn', { city: cityName(city) })
          : t('funding.partners.noneHelp'),
      }}
    />
  );
}
