import { cityName, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { Partner } from '@lcs/contracts/api/topups';
import { links } from '@lcs/contracts/links';
import { writeNumo, type NumoCode } from '@lcs/contracts/rules/numo';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePartners, type PartnerFilter } from '../../api/topups/topups';
import { useBrowsedCity } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Fact } from '../common/Card';
import { Loaded } from '../common/Loaded';
import { RowsSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { SectionTitle } from '../layout/headers';
import { RowCard } from '../list/ListRow';
import { ibanFact } from './funding.model';
import { QrCard } from './QrCard';

type Deposit = Pick<NumoCode, 'amount' | 'reference'>;

/** The code names a city, which the format wants in Latin letters. */
function numoOf({ name, accountName, city }: Partner, iban: string, deposit: Deposit): string {
  const place = city ?? 'tripoli';
  return writeNumo(
    { iban, accountName: accountName ?? name.en, ...deposit },
    place.replace(/^./, (first) => first.toUpperCase()),
  );
}

export function PartnerCard({
  partner,
  children,
}: {
  partner: Partner;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, city, iban, hours, phone, hasAgent } = partner;
  const dial = (number: string): Promise<unknown> =>
    Linking.openURL(`tel:${number}`).catch(() => copyText(number));
  return (
    <RowCard
      icon={kind === 'bank' ? Landmark : Store}
      tone={kind === 'bank' ? 'blue' : 'teal'}
      title={inLanguage(partner.name)}
      titleLines={0}
      meta={metaLine(
        t(`funding.partners.${kind}`),
        city ? cityName(city) : t('funding.partners.everywhere'),
      )}
    >
      <Text>{inLanguage(partner.directions)}</Text>
      {hours ? <Text variant="caption">{inLanguage(hours)}</Text> : null}
      <Banner tone="green" icon={Zap} text={hasAgent && t('funding.partners.instant')} />
      {children}
      {iban !== null && (
        <>
          <Fact {...ibanFact(t, iban)} />
          <Button
            kind="secondary"
            compact
            icon={Copy}
            label={t('funding.partners.copyIban')}
            onPress={() => copyText(iban)}
          />
        </>
      )}
      {phone ? (
        <Button
          kind="secondary"
          compact
          icon={Phone}
          label={t('funding.partners.call', { number: isolateLtr(phone) })}
          onPress={() => dial(phone)}
        />
      ) : null}
    </RowCard>
  );
}

/** One code shows at a time, so that a bank's app cannot read its neighbour. */
function PartnersTaking({
  partners,
  deposit,
}: {
  partners: Partner[];
  deposit?: Deposit;
}): ReactNode {
  const { t } = useTranslation();
  const [chosenId, choose] = useState<string>();
  const shownId = chosenId ?? partners.find(({ iban }) => iban !== null)?.id;
  function code(partner: Partner): ReactNode {
    if (!deposit || partner.iban === null) return null;
    const label = t('funding.partners.numo');
    if (partner.id !== shownId)
      return (
        <Button
          kind="secondary"
          compact
          icon={QrCode}
          label={label}
          onPress={() => choose(partner.id)}
        />
      );
    return (
      <>
        <QrCard label={label} value={numoOf(partner, partner.iban, deposit)} />
        <Text variant="caption" centered>
          {t('funding.partners.numoHelp')}
        </Text>
      </>
    );
  }
  return partners.map((partner) => (
    <PartnerCard key={partner.id} partner={partner}>
      {code(partner)}
    </PartnerCard>
  ));
}

/** The partners that serve the user's city, with a way to all the others. */
export function NearbyPartners({
  title,
  kind,
  deposit,
}: Pick<PartnerFilter, 'kind'> & { title: string; deposit?: Deposit }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const city = useBrowsedCity();
  const query = usePartners({ kind, city });
  const seeAll = { label: t('common.seeAll'), onPress: () => openLink(links.partners({ kind })) };
  const list = (partners: Partner[]): ReactNode =>
    partners.length > 0 ? (
      <PartnersTaking partners={partners} deposit={deposit} />
    ) : (
      <Banner text={t('funding.partners.noneIn', { city: cityName(city) })} />
    );
  return (
    <>
      <SectionTitle title={title} action={seeAll} />
      {/* The screen around this already says when its rows are old. */}
      {query.data ? (
        list(query.data)
      ) : (
        <Loaded query={query} skeleton={<RowsSkeleton count={1} />}>
          {list}
        </Loaded>
      )}
    </>
  );
}
