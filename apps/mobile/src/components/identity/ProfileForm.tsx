import { useSchemaForm } from '@lcs/client/form';
import { causeText } from '@lcs/client/translations';
import {
  EARLIEST_BIRTH_DATE,
  IDENTITY_FIELDS,
  INTERESTS,
  isIdentityLocked,
  profile,
} from '@lcs/contracts/api/identity';
import type { CityId } from '@lcs/contracts/rules/cities';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveProfile } from '../../api/identity/profile';
import { useMe } from '../../context/session';
import { MultiChoiceField } from '../forms/ChoiceField';
import { CityField } from '../forms/cityPickers';
import { DateField } from '../forms/DateField';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { IdentityCard } from './IdentityCard';
import { TermsNotice } from './TermsNotice';

const A_LIKELY_BIRTH_DATE = new Date(2000, 0, 1);
const WITHOUT_IDENTITY = profile.omit({ name: true, birthDate: true });

export function ProfileForm({ onSaved }: { onSaved?: () => void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isLocked = IDENTITY_FIELDS.every((field) => isIdentityLocked(me, field));
  const form = useSchemaForm({
    schema: isLocked ? WITHOUT_IDENTITY : profile,
    initial: {
      name: me.name,
      city: (me.city ?? '') as CityId | '',
      birthDate: me.birthDate ?? '',
      interests: me.interests,
    },
    onSubmit: (body) => saveProfile(body).then(onSaved),
  });
  const interests = INTERESTS.map((value) => ({ value, label: t(`auth.interests.${value}`) }));
  return (
    <>
      {isLocked ? (
        <IdentityCard note={causeText('identity_locked')} />
      ) : (
        <>
          <TextField
            label={t('auth.name')}
            icon={UserRound}
            autoComplete="name"
            autoCapitalize="words"
            {...form.field('name')}
          />
          <DateField
            label={t('auth.birthDate')}
            min={new Date(EARLIEST_BIRTH_DATE)}
            max={new Date()}
            startAt={A_LIKELY_BIRTH_DATE}
            {...form.field('birthDate')}
          />
        </>
      )}
      <CityField {...form.field('city')} />
      <MultiChoiceField<string>
        label={t('auth.interestsLabel')}
        options={interests}
        {...form.field('interests')}
      />
      <TermsNotice />
      <SubmitButton form={form} isLong label={t('common.save')} />
    </>
  );
}
