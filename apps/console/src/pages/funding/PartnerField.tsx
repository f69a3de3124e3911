import type { Binding } from '@lcs/client/form';
import { inLanguage } from '@lcs/client/language';
import { usePages } from '@lcs/client/queries';
import { partnerRoutes, type Partner } from '@lcs/contracts/api/topups';
import { cityName, metaLine } from '@lcs/client/format';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields';

interface Props extends Binding<string | undefined> {
  isOptional?: boolean;
  /** Partners of this kind come first. */
  kind?: Partner['kind'];
}

function usePartners(): Partner[] {
  const { data = [], hasNextPage, isFetching, fetchNextPage } = usePages(partnerRoutes.all);
  useEffect(() => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching]);
  return data;
}

/** The only partner of a kind, which a form can then start with. */
export function useOnlyPartner(kind: Partner['kind'] = 'bank'): string | undefined {
  const [only, another] = usePartners().filter((partner) => partner.kind === kind);
  return another ? undefined : only?.id;
}

export function PartnerField({ isOptional, kind = 'bank', ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const options = usePartners()
    .toSorted((one, other) => Number(other.kind === kind) - Number(one.kind === kind))
    .map(({ id, name, city }) => ({
      value: id,
      label: metaLine(inLanguage(name), city && cityName(city)),
    }));
  const unknown = { value: undefined, label: t('funding.partnerUnknown') };
  return (
    <SelectField<string | undefined>
      label={t('funding.partner')}
      options={isOptional ? [unknown, ...options] : options}
      {...field}
    />
  );
}
