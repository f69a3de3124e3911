import { introductionChange, MAX_BIO_LENGTH, type PublicProfile } from '@lcs/contracts/api/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { uploadFile } from '../../api/media/upload';
import { changeIntroduction, usePublicProfile } from '../../api/people/profile';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { VisibilityBanner } from '../../components/common/VisibilityBanner';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { PhotoField } from '../../components/media/PhotoField';
import { useMe } from '../../context/session';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useGoBack } from '../../hooks/useGoBack';

const SCHEMA = introductionChange.pick({ bio: true }).extend({ photos: z.array(z.string()) });

function IntroductionForm({ me: { photo, bio } }: { me: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [shownUrl] = useState(photo?.url);
  const form = useDraftForm('introduction', {
    schema: SCHEMA,
    initial: { bio: bio?.text ?? '', photos: shownUrl ? [shownUrl] : [] },
    unsaved: ['photos'],
    async onSubmit({ photos: [chosen], ...words }) {
      const photoId =
        chosen === shownUrl ? undefined : chosen ? await uploadFile('avatar', chosen) : null;
      await changeIntroduction({ ...words, photoId });
      toast.success(t('common.saved'));
      goBack();
    },
  });
  return (
    <Screen
      title={t('people.introduction')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Text variant="caption">{t('people.introductionHelp')}</Text>
      <PhotoField selfie label={t('people.photo')} {...form.field('photos')} />
      {photo && <VisibilityBanner visibility={photo.visibility} />}
      <TextField
        label={t('people.bio')}
        placeholder={t('people.bioExample')}
        multiline
        maxLength={MAX_BIO_LENGTH}
        {...form.field('bio')}
      />
      {bio && <VisibilityBanner visibility={bio.visibility} />}
    </Screen>
  );
}

export function IntroductionScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = usePublicProfile(useMe().id);
  // A form begun from an old copy would undo a change made elsewhere.
  if (profile.data && (profile.isFetchedAfterMount || !profile.isFetching))
    return <IntroductionForm me={profile.data} />;
  return (
    <Screen title={t('people.introduction')}>
      <Loaded query={profile}>{() => null}</Loaded>
    </Screen>
  );
}
