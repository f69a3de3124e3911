import { call } from '@lcs/client/call';
import { cityName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages } from '@lcs/client/queries';
import { accountName, iban } from '@lcs/contracts/api/fundingFields';
import {
  counterPhone,
  PARTNER_KINDS,
  partnerDraft,
  partnerRoutes,
  type StaffPartner,
} from '@lcs/contracts/api/topups';
import { cityId, optionalTyped } from '@lcs/contracts/fields';
import { CITY_IDS } from '@lcs/contracts/rules/cities';
import { formatIban } from '@lcs/contracts/rules/iban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DeleteButton, EntryButton } from '../../components/ActionButton';
import { SelectField, TextField } from '../../components/fields';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Written } from '../../components/text';
import { Iban } from './queueParts';

const { kind, name, directions, hours } = partnerDraft.shape;
const partnerForm = z
  .object({
    kind,
    nameAr: name.shape.ar,
    nameEn: name.shape.en,
    directionsAr: directions.shape.ar,
    directionsEn: directions.shape.en,
    city: cityId.nullable(),
    iban: optionalTyped(iban),
    accountName: optionalTyped(accountName),
    hoursAr: optionalTyped(hours.unwrap().shape.ar),
    hoursEn: optionalTyped(hours.unwrap().shape.en),
    phone: optionalTyped(counterPhone),
  })
  .refine(({ hoursAr, hoursEn }) => hoursAr ?? !hoursEn, { path: ['hoursAr'], message: 'required' })
  .refine(({ hoursAr, hoursEn }) => hoursEn ?? !hoursAr, { path: ['hoursEn'], message: 'required' })
  .transform((values) => ({
    kind: values.kind,
    name: { ar: values.nameAr, en: values.nameEn },
    directions: { ar: values.directionsAr, en: values.directionsEn },
    city: values.city ?? undefined,
    iban: values.iban,
    accountName: values.accountName,
    hours:
      values.hoursAr && values.hoursEn ? { ar: values.hoursAr, en: values.hoursEn } : undefined,
    phone: values.phone,
  }));

function PartnerButton({ partner }: { partner?: StaffPartner }): ReactNode {
  const { t } = useTranslation();
  const kinds = PARTNER_KINDS.map((value) => ({ value, label: t(`funding.partners.${value}`) }));
  const cities = [
    { value: null, label: t('funding.partners.everywhere') },
    ...CITY_IDS.map((value) => ({ value, label: cityName(value) })),
  ];
  return (
    <EntryButton
      name={partner && inLanguage(partner.name)}
      addLabel={t('funding.partners.add')}
      schema={partnerForm}
      initial={{
        kind: partner?.kind ?? 'agent',
        nameAr: partner?.name.ar ?? '',
        nameEn: partner?.name.en ?? '',
        directionsAr: partner?.directions.ar ?? '',
        directionsEn: partner?.directions.en ?? '',
        city: partner?.city ?? null,
        iban: formatIban(partner?.iban ?? ''),
        accountName: partner?.accountName ?? '',
        hoursAr: partner?.hours?.ar ?? '',
        hoursEn: partner?.hours?.en ?? '',
        phone: partner?.phone ?? '',
      }}
      onSubmit={async (body) => {
        const { isWaiting } = await (partner
          ? call(partnerRoutes.change, { params: { id: partner.id }, body })
          : call(partnerRoutes.add, { body }));
        return isWaiting ? t('funding.partners.waits') : undefined;
      }}
    >
      {(form) => (
        <>
          <div className="row">
            <SelectField
              label={t('funding.partners.kind')}
              options={kinds}
              {...form.field('kind')}
            />
            <SelectField label={t('common.city')} options={cities} {...form.field('city')} />
          </div>
          <TextField label={t('funding.nameAr')} {...form.field('nameAr')} />
          <TextField label={t('funding.nameEn')} {...form.field('nameEn')} />
          <TextField
            multiline
            label={t('funding.partners.directionsAr')}
            {...form.field('directionsAr')}
          />
          <TextField
            multiline
            label={t('funding.partners.directionsEn')}
            {...form.field('directionsEn')}
          />
          <TextField label={t('funding.partners.hoursAr')} {...form.field('hoursAr')} />
          <TextField label={t('funding.partners.hoursEn')} {...form.field('hoursEn')} />
          <TextField type="tel" label={t('funding.partners.phone')} {...form.field('phone')} />
          <TextField
            label={t('funding.iban')}
            dir="ltr"
            hint={t('funding.partners.ibanHint')}
            {...form.field('iban')}
          />
          <TextField
            label={t('funding.accountName')}
            hint={t('funding.partners.accountNameHint')}
            {...form.field('accountName')}
          />
        </>
      )}
    </EntryButton>
  );
}

export function PartnersPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div className="row">
        <PartnerButton />
      </div>
      <Table
        query={usePages(partnerRoutes.all)}
        empty={t('funding.partners.none')}
        columns={[
          [
            t('common.name'),
            (partner) => (
              <>
                <Written tone="strong">{inLanguage(partner.name)}</Written>
                <Written tone="muted">{inLanguage(partner.directions)}</Written>
                <Written tone="muted">{partner.hours && inLanguage(partner.hours)}</Written>
              </>
            ),
          ],
          [t('funding.partners.kind'), (partner) => t(`funding.partners.${partner.kind}`)],
          [
            t('common.city'),
            ({ city }) => (city ? cityName(city) : t('funding.partners.everywhere')),
          ],
          [
            t('funding.iban'),
            (partner) => (
              <>
                <Iban iban={partner.iban} />
                {partner.isWaiting && <StatusTag status="awaiting_approval" />}
                {!partner.isWaiting && !partner.isApproved && <StatusTag status="rejected" />}
              </>
            ),
          ],
        ]}
        actions={(partner) => (
          <>
            <PartnerButton partner={partner} />
            <DeleteButton
              name={inLanguage(partner.name)}
              onSubmit={() => call(partnerRoutes.remove, { params: { id: partner.id } })}
            />
          </>
        )}
      />
    </>
  );
}
