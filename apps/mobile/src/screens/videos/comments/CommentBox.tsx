import { personName } from '@lcs/client/format';
import { MAX_COMMENT_LENGTH, type Comment } from '@lcs/contracts/api/comments';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendComment } from '../../../api/videos/comments';
import { IconButton } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { Composer } from '../../../components/forms/Composer';
import { Row, Stack } from '../../../components/layout/Stack';
import { MayPost } from '../../../components/post/MayPost';

export type Answered = Pick<Comment, 'id' | 'author'>;

interface Props {
  videoId: string;
  answering: Answered | undefined;
  onStopAnswering: () => void;
  onSent: (comment: Comment) => void;
}

export function CommentBox({ videoId, answering, onStopAnswering, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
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
      <MayPost>
        <Composer
          // A new input for each comment answered, which is how it takes the focus.
          key={answering?.id}
          autoFocus={answering !== undefined}
          draftId={videoId}
          label={t('videos.comments.write')}
          maxLength={MAX_COMMENT_LENGTH}
          onSend={(text) => sendComment(videoId, { text, replyToId: answering?.id }).then(onSent)}
        />
      </MayPost>
    </Stack>
  );
}
