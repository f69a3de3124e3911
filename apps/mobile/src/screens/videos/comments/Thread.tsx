import { formatWhen, personName } from '@lcs/client/format';
import { SIZE, SPACE } from '@lcs/client/tokens';
import type { Comment } from '@lcs/contracts/api/comments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { openReport } from '../../../api/moderation/reportSheet';
import { deleteComment, useComments } from '../../../api/videos/comments';
import { Avatar } from '../../../components/common/Avatar';
import { confirm } from '../../../components/common/confirm';
import { Text, type Ink } from '../../../components/common/Text';
import { toastError } from '../../../components/common/toasts';
import { Touchable } from '../../../components/common/Touchable';
import { Row, Stack } from '../../../components/layout/Stack';
import { useMe } from '../../../context/session';
import { useTheme } from '../../../theme/theme';
import { withSentReplies, type SentReply } from './thread.model';

export interface ThreadActions {
  videoAuthorId: string;
  onReply: (comment: Comment) => void;
  onDeleted: (commentId: string) => void;
  onPerson: (userId: string) => void;
}

function Link({
  label,
  ink = 'muted',
  onPress,
}: {
  label: string;
  ink?: Ink;
  onPress: () => unknown;
}): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="small" ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

function CommentRow({ comment, actions }: { comment: Comment; actions: ThreadActions }): ReactNode {
  const { t } = useTranslation();
  const { id, author, replyTo, parentId } = comment;
  const myId = useMe().id;
  const name = personName(author);

  async function remove(): Promise<void> {
    const message = comment.replies > 0 ? t('videos.comments.deleteHelp') : undefined;
    const question = { title: t('videos.comments.deleteTitle'), message };
    if (await confirm({ ...question, action: t('common.delete'), danger: true }))
      await deleteComment(comment).then(() => actions.onDeleted(id), toastError);
  }

  return (
    <Row role="listitem" gap="xs" style={styles.row}>
      <Touchable
        aria-label={name}
        onPress={() => actions.onPerson(author.id)}
        style={styles.avatar}
      >
        <Avatar name={name} photoUrl={author.photoUrl} size={parentId ? 28 : 36} />
      </Touchable>
      <Stack gap="none" fill>
        <Row>
          <Text variant="label" ink="muted" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {author.id === actions.videoAuthorId && (
            <Text variant="small" ink="accent" maxFontSizeMultiplier={1.3} style={styles.badge}>
              {t('videos.comments.creator')}
            </Text>
          )}
        </Row>
        {replyTo && (
          <Text variant="caption" numberOfLines={1}>
            {t('videos.comments.answering', { name: personName(replyTo) })}
          </Text>
        )}
        <Text selectable ink="strong">
          {comment.text}
        </Text>
        <Row gap="none" wrap style={styles.links}>
          <Text variant="caption" style={styles.when}>
            {formatWhen(comment.createdAt)}
          </Text>
          <Link
            label={t('videos.comments.reply')}
            ink="body"
            onPress={() => actions.onReply(comment)}
          />
          {[author.id, actions.videoAuthorId].includes(myId) && (
            <Link label={t('common.delete')} onPress={remove} />
          )}
          {author.id !== myId && (
            <Link
              label={t('common.report')}
              onPress={() => openReport({ targetType: 'comment', targetId: id })}
            />
          )}
        </Row>
      </Stack>
    </Row>
  );
}

function Replies({ head, sent, actions }: Pick<Props, 'head' | 'sent' | 'actions'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const replies = useComments(head.videoId, head.id);
  return (
    <>
      <View role="list">
        {withSentReplies(head.id, replies.data ?? [], sent).map((reply) => (
          <CommentRow key={reply.id} comment={reply} actions={actions} />
        ))}
      </View>
      {replies.isPending || replies.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      ) : replies.isError ? (
        <Link label={t('common.retry')} ink="red" onPress={replies.refetch} />
      ) : (
        replies.hasNextPage && (
          <Link
            label={t('videos.comments.moreReplies')}
            ink="accent"
            onPress={replies.fetchNextPage}
          />
        )
      )}
    </>
  );
}

interface Props {
  head: Comment;
  sent: SentReply[];
  isOpen: boolean;
  onOpen: (isOpen: boolean) => void;
  actions: ThreadActions;
}

/** A comment and, once asked for, its replies. */
export function Thread({ head, sent, isOpen, onOpen, actions }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list">
      <CommentRow comment={head} actions={actions} />
      {head.replies > 0 && (
        <View role="listitem" style={styles.replies}>
          {isOpen && <Replies head={head} sent={sent} actions={actions} />}
          <Link
            label={
              isOpen
                ? t('videos.comments.hideReplies')
                : t('videos.comments.showReplies', { count: head.replies })
            }
            ink="accent"
            onPress={() => onOpen(!isOpen)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingTop: SPACE.xs },
  avatar: { width: SIZE.target, height: SIZE.target, alignItems: 'center' },
  name: { flexShrink: 1 },
  badge: { flexShrink: 0 },
  when: { marginEnd: SPACE.xs },
  links: { marginTop: -SPACE.sm },
  link: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  replies: { marginStart: SIZE.target - SPACE.xs },
});
