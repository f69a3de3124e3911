import { useSchemaForm } from '@lcs/client/form';
import { INTERESTS, profile } from '@lcs/contracts/api/accounts';
import type { CityId } from '@lcs/contracts/rules/cities';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveProfile } from '../../api/accounts/profile';
import { MultiChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { DateField } from '../../components/forms/DateField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useMe } from '../../context/session';

const A_LIKELY_BIRTH_DATE = new Date(2000, 0, 1);

export function ProfileForm({ onSaved }: { onSaved?: () => void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const form = useSchemaForm({
    schema: profile,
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
      <TextField
        label={t('auth.name')}
        icon={UserRound}
        autoComplete="name"
        {...form.field('name')}
      />
      <CityField {...form.field('city')} />
      <DateField
        label={t('auth.birthDate')}
        max={new Date()}
        startAt={A_LIKELY_BIRTH_DATE}
        {...form.field('birthDate')}
      />
      <MultiChoiceField<string>
        label={t('auth.interestsLabel')}
        options={interests}
        {...form.field('interests')}
      />
      <SubmitButton form={form} isLong label={t('common.save')} />
    </>
  );
}
