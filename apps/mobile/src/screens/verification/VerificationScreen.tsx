import { useSchemaForm } from '@lcs/client/form';
import { formatMoney } from '@lcs/client/format';
import { errorText } from '@lcs/client/translations';
import { useServerNow } from '@lcs/client/useNow';
import { newNationalNumber } from '@lcs/contracts/api/security';
import type { Verification } from '@lcs/contracts/api/verification';
import { Refusal } from '@lcs/contracts/refusal';
import { ageOn, MIN_VERIFIED_AGE } from '@lcs/contracts/rules/age';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendVerification, useVerification } from '../../api/security/verification';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { IdentityCard } from '../../components/identity/IdentityCard';
import { NationalNumberField } from '../../components/identity/NationalNumberField';
import { Screen } from '../../components/layout/Screen';
import { PhotoField } from '../../components/media/PhotoField';
import { useMe } from '../../context/session';

const onePhoto = z
  .array(z.string())
  .min(1, 'required')
  .transform(([uri = '']) => uri);
const SCHEMA = z.object({
  nationalNumber: newNationalNumber,
  document: onePhoto,
  selfie: onePhoto,
});

/** Keeps no draft: a national number does not belong in the phone's plain storage. */
function RequestForm({ reason }: Pick<Verification, 'reason'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: SCHEMA,
    initial: { nationalNumber: '', document: [] as string[], selfie: [] as string[] },
    onSubmit: sendVerification,
  });
  return (
    <>
      <Banner tone="red" text={reason && t('security.verification.rejected', { reason })} />
      <Card icon={BadgeCheck} title={t('security.verification.why')}>
        <Fact
          label={t('security.verification.limitNow')}
          value={formatMoney(DAILY_LIMIT.unverified)}
        />
        <Fact
          total
          label={t('security.verification.limitAfter')}
          value={formatMoney(DAILY_LIMIT.verified)}
        />
      </Card>
      <IdentityCard note={t('security.verification.mustMatch')}>
        <Button
          kind="secondary"
          compact
          label={t('security.verification.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </IdentityCard>
      <NationalNumberField {...form.field('nationalNumber')} />
      <PhotoField
        label={t('security.verification.document')}
        hint={t('security.verification.documentHint')}
        {...form.field('document')}
      />
      <PhotoField
        selfie
        label={t('security.verification.selfie')}
        hint={t('security.verification.selfieHint')}
        {...form.field('selfie')}
      />
      <Banner icon={Lock} text={t('security.verification.privacy')} />
      <SubmitButton form={form} isLong label={t('security.verification.send')} />
    </>
  );
}

function Standing({ status, reason }: Verification): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { birthDate } = useMe();
  const isTooYoung = birthDate && ageOn(birthDate, libyanDay(new Date(now))) < MIN_VERIFIED_AGE;
  if (isTooYoung && status !== 'verified' && status !== 'pending') {
    const why = errorText(new Refusal('too_young_to_verify', { age: MIN_VERIFIED_AGE }));
    return <Placard icon={Hourglass} tone="grey" title={why} />;
  }
  if (status === 'none' || status === 'rejected') return <RequestForm reason={reason} />;
  return (
    <Placard
      icon={status === 'verified' ? BadgeCheck : Hourglass}
      tone={status === 'verified' ? 'green' : 'purple'}
      title={t(`security.verification.${status}`)}
      help={t(`security.verification.${status}Help`, { limit: DAILY_LIMIT.verified })}
    />
  );
}

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useVerification();
  return (
    <Screen title={t('security.verification.title')} onRefresh={query.refetch}>
      <Loaded query={query}>{(verification) => <Standing {...verification} />}</Loaded>
    </Screen>
  );
}
