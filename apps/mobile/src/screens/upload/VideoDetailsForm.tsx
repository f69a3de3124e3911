import { formatDuration, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { causeText } from '@lcs/client/translations';
import {
  MAX_CAPTION_LENGTH,
  newVideo,
  VIDEO_TOPIC_IDS,
  VIDEO_TOPICS,
  type VideoTopic,
} from '@lcs/contracts/api/videos';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { postDraft, removeChosenVideo, useVideoDraft } from '../../api/upload/draft';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { Text } from '../../components/common/Text';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { SwitchRow } from '../../components/list/ListRow';
import { megabytes } from '../../components/media/upload.view';
import { useDraftForm } from '../../hooks/useDraftForm';
import { videoFiles } from '../../services/video/files';
import type { KeptVideo } from '../../services/video/types';
import { cutToSend, lengthMsOf } from './cut.model';
import { VideoEditor } from './VideoEditor';

const SCHEMA = newVideo.pick({ caption: true, topic: true, allowsComments: true });
const BLANK = { caption: '', topic: undefined as VideoTopic | undefined, allowsComments: true };

/** Undefined while it is looked for, and null if it is gone. */
function useVideoUri(name: string): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => void videoFiles.locate(name).then((found) => setUri(found ?? null)), [name]);
  return uri;
}

export function VideoDetailsForm({
  video,
  onPosted,
}: {
  video: KeptVideo;
  onPosted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const uri = useVideoUri(video.name);
  const lengthMs = lengthMsOf(video);
  const form = useDraftForm('video', {
    schema: SCHEMA,
    initial: BLANK,
    onSubmit(details) {
      postDraft(video, { ...details, ...cutToSend(lengthMs, useVideoDraft.getState().cut) });
      onPosted();
    },
  });

  async function askToChange(): Promise<void> {
    const question = { title: t('upload.changeQuestion'), message: t('upload.changeHelp') };
    if (!uri || (await confirm({ ...question, action: t('upload.change') })))
      await removeChosenVideo();
  }

  return (
    <Screen
      title={t('upload.title')}
      footer={<SubmitButton form={form} isLong disabled={!uri} label={t('common.publish')} />}
    >
      {uri && <VideoEditor uri={uri} lengthMs={lengthMs} />}
      <Banner tone="red" text={uri === null && causeText('video_gone')} />
      <Row spread wrap>
        <Text variant="caption">
          {metaLine(
            video.durationSec !== undefined && formatDuration(video.durationSec),
            t('upload.megabytes', { size: megabytes(video.bytes) }),
          )}
        </Text>
        <Button compact kind="quiet" label={t('upload.change')} onPress={askToChange} />
      </Row>
      <TextField
        label={t('upload.caption')}
        placeholder={t('upload.captionExample')}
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
      <RowGroup>
        <SwitchRow title={t('upload.allowComments')} {...form.field('allowsComments')} />
      </RowGroup>
    </Screen>
  );
}
