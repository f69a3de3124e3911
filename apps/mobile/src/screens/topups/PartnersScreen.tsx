import { PARTNER_KINDS } from '@lcs/contracts/api/topups';
import type { StaticScreenProps } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartners } from '../../api/topups/topups';
import { FilterChips } from '../../components/common/Chips';
import { ListScreen } from '../../components/list/ListScreen';
import { PartnerCard } from '../../components/money/Partners';

export function PartnersScreen({
  route,
}: StaticScreenProps<{ kind?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState(PARTNER_KINDS.find((each) => each === route.params?.kind));
  const kinds = PARTNER_KINDS.map((value) => ({
    value,
    label: t(`funding.partners.all.${value}`),
  }));
  return (
    <ListScreen
      title={t('funding.partners.title')}
      query={usePartners({ kind })}
      controls={
        <FilterChips
          options={[{ value: undefined, label: t('common.all') }, ...kinds]}
          value={kind}
          onChange={setKind}
        />
      }
      renderItem={(partner) => <PartnerCard partner={partner} />}
      empty={{
        icon: Landmark,
        title: t('funding.partners.none'),
        help: t('funding.partners.noneHelp'),
      }}
    />
  );
}
