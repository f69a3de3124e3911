import { personName } from '@lcs/client/format';
import { errorText } from '@lcs/client/translations';
import { MAX_COMMENT_LENGTH, type Comment } from '@lcs/contracts/api/comments';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { sendComment } from '../../../api/videos/comments';
import { Banner } from '../../../components/common/Banner';
import { IconButton } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { TextBox } from '../../../components/forms/TextField';
import { Row, Stack } from '../../../components/layout/Stack';
import { onSignOut } from '../../../context/session';

/** Unsent words by video. An unchanged draft keeps its id, so a retry cannot post it twice. */
const useDrafts = create<Record<string, { text: string; clientId: string } | undefined>>(
  () => ({}),
);
onSignOut(() => useDrafts.setState({}, true));

interface Props {
  videoId: string;
  answering: Comment | undefined;
  onStopAnswering: () => void;
  onSent: (comment: Comment) => void;
}

export function Composer({ videoId, answering, onStopAnswering, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useDrafts((drafts) => drafts[videoId]);
  const sending = useMutation({
    async mutationFn(sent: NonNullable<typeof draft>) {
      const comment = await sendComment(videoId, { ...sent, replyToId: answering?.id });
      // Whatever was typed meanwhile stays.
      if (useDrafts.getState()[videoId] === sent) useDrafts.setState({ [videoId]: undefined });
      onSent(comment);
    },
  });
  const maySend = Boolean(draft?.text.trim()) && !sending.isPending;
  const send = (): void => void (maySend && draft && sending.mutate(draft));
  const label = t('videos.comments.write');

  return (
    <Stack gap="xs">
      <Banner tone="red" text={sending.isError && errorText(sending.error)} />
      {answering && (
        <Row>
          <Text variant="caption" numberOfLines={1} style={{ flex: 1 }}>
            {t('videos.comments.answering', { name: personName(answering.author) })}
          </Text>
          <IconButton
            bare
            glyph={X}
            ink="muted"
            label={t('common.cancel')}
            onPress={onStopAnswering}
          />
        </Row>
      )}
      <TextBox
        // A new input for each comment answered, which is how it takes the focus.
        key={answering?.id}
        autoFocus={answering !== undefined}
        label={label}
        placeholder={label}
        value={draft?.text ?? ''}
        onChange={(text) => useDrafts.setState({ [videoId]: { text, clientId: randomUUID() } })}
        maxLength={MAX_COMMENT_LENGTH}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={send}
        suffix={
          <IconButton
            bare
            directional
            glyph={SendHorizontal}
            ink="accent"
            label={t('common.send')}
            disabled={!maySend}
            onPress={send}
          />
        }
      />
    </Stack>
  );
}
