import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Comment } from '@lcs/contracts/api/comments';
import type { Video } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useComments, useLiveComments } from '../../../api/videos/comments';
import { Loaded, OfflineStrip } from '../../../components/common/Loaded';
import { Placard } from '../../../components/common/Placard';
import { Sheet } from '../../../components/common/Sheet';
import { Bone, Skeleton } from '../../../components/common/Skeleton';
import { Row, Stack } from '../../../components/layout/Stack';
import { NextPage } from '../../../components/list/NextPage';
import { useMe } from '../../../context/session';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { savedStore } from '../../../storage/savedStore';
import { CommentBox, type Answered } from './CommentBox';
import type { SentReply } from './thread.model';
import { Thread, type ThreadActions } from './Thread';
import { Withheld } from './Withheld';

/** By video. It is kept as long as the draft is, which would otherwise turn into a plain comment. */
const useAnswering = savedStore<Record<string, Answered | undefined>>('user', 'answering', {});

const BONE_WIDTHS = ['85%', '60%', '75%', '50%'] as const;

function CommentsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {BONE_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <Bone width={36} height={36} />
          <Stack gap="sm" fill>
            <Bone width="30%" height={12} />
            <Bone width={width} />
          </Stack>
        </Row>
      ))}
    </Skeleton>
  );
}

function Comments({
  video,
  onPerson,
}: Pick<ThreadActions, 'onPerson'> & { video: Video }): ReactNode {
  const { t } = useTranslation();
  const comments = useComments(video.id);
  const list = useRef<ComponentRef<typeof BottomSheetFlatList<Comment>>>(null);
  const isMine = useMe().id === video.authorId;
  const answering = useAnswering((byVideo) => byVideo[video.id]);
  const setAnswering = (comment: Answered | undefined): void =>
    useAnswering.setState({ [video.id]: comment && { id: comment.id, author: comment.author } });
  const [sent, setSent] = useState<SentReply[]>([]);
  const [openThreads, setOpenThreads] = useState<Record<string, boolean>>({});
  const setOpen = (id: string, isOpen: boolean): void =>
    setOpenThreads((threads) => ({ ...threads, [id]: isOpen }));
  useLiveComments(video.id);

  function showSent(reply: Comment): void {
    setAnswering(undefined);
    if (!reply.parentId) return list.current?.scrollToOffset({ offset: 0 });
    setOpen(reply.parentId, true);
    setSent((earlier) => [...earlier, { reply, answeredId: answering?.id }]);
  }

  return (
    <>
      <BottomSheetFlatList<Comment>
        ref={list}
        data={comments.data ?? []}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <Thread
            head={item}
            sent={sent}
            isOpen={openThreads[item.id] ?? false}
            onOpen={(isOpen) => setOpen(item.id, isOpen)}
            actions={{
              videoAuthorId: video.authorId,
              onReply: setAnswering,
              onDeleted: (id) => setSent((all) => all.filter(({ reply }) => reply.id !== id)),
              onPerson,
            }}
          />
        )}
        ListHeaderComponent={
          <>
            {comments.data?.length ? <OfflineStrip query={comments} /> : null}
            {isMine && <Withheld videoId={video.id} />}
          </>
        }
        ListEmptyComponent={
          <Loaded query={comments} skeleton={<CommentsSkeleton />}>
            {() => (
              <Placard
                icon={MessageCircle}
                title={t('videos.comments.none')}
                help={t('videos.comments.noneHelp')}
              />
            )}
          </Loaded>
        }
        ListFooterComponent={<NextPage query={comments} />}
        onEndReached={() =>
          comments.hasNextPage && void comments.fetchNextPage({ cancelRefetch: false })
        }
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      />
      <CommentBox
        videoId={video.id}
        answering={answering}
        onStopAnswering={() => setAnswering(undefined)}
        onSent={showSent}
      />
    </>
  );
}

interface Props {
  video: Video;
  visible: boolean;
  onClose: () => void;
}

export function CommentsSheet({ video, visible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const title = video.allowsComments
    ? t('videos.comments.title', { total: video.comments })
    : t('videos.figures.comments');

  function showPerson(id: string): void {
    onClose();
    openLink(links.creator(id));
  }

  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      {video.allowsComments ? (
        <Comments key={video.id} video={video} onPerson={showPerson} />
      ) : (
        <Placard icon={MessageCircleOff} tone="grey" title={t('videos.comments.off')} />
      )}
    </Sheet>
  );
}
