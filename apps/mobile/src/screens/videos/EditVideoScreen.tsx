import { absoluteUrl } from '@lcs/client/connection';
import { inLanguage } from '@lcs/client/language';
import {
  MAX_CAPTION_LENGTH,
  VIDEO_TOPIC_IDS,
  VIDEO_TOPICS,
  videoRoutes,
  type Video,
} from '@lcs/contracts/api/videos';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { editVideo, useVideo } from '../../api/videos/ownVideos';
import { RowGroup } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Field } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { SwitchRow } from '../../components/list/ListRow';
import { CoverPicker } from '../../components/media/CoverPicker';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useGoBack } from '../../hooks/useGoBack';

function EditForm({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, caption, topic, allowsComments, durationSec } = video;
  const [smallest] = video.renditions;
  const form = useDraftForm(`video ${id}`, {
    schema: videoRoutes.update.body,
    initial: { caption, topic, allowsComments, coverMs: undefined as number | undefined },
    async onSubmit(change) {
      await editVideo(id, change);
      toast.success(t('common.saved'));
      goBack();
    },
  });
  return (
    <Screen title={t('videos.edit')} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <TextField
        label={t('upload.caption')}
        multiline
        maxLength={MAX_CAPTION_LENGTH}
        {...form.field('caption')}
      />
      <ChoiceField
        label={t('upload.topic')}
        options={VIDEO_TOPIC_IDS.map((value) => ({
          value,
          label: inLanguage(VIDEO_TOPICS[value]),
        }))}
        {...form.field('topic')}
      />
      {smallest && (
        <Field label={t('upload.cut.cover')}>
          <CoverPicker
            uri={absoluteUrl(smallest.url)}
            lengthMs={durationSec * SECOND_MS}
            value={form.values.coverMs ?? video.coverMs}
            onChange={form.field('coverMs').onChange}
          />
        </Field>
      )}
      <RowGroup>
        <SwitchRow title={t('videos.comments.allow')} {...form.field('allowsComments')} />
      </RowGroup>
    </Screen>
  );
}

export function EditVideoScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const video = useVideo(route.params.id);
  if (video.data) return <EditForm video={video.data} />;
  return (
    <Screen title={t('videos.edit')}>
      <Loaded query={video}>{() => null}</Loaded>
    </Screen>
  );
}
