import { SPACE } from '@lcs/client/tokens';
import type { Room } from '@lcs/contracts/api/chats';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOutbox } from '../../api/chats/outbox';
import { useMessages } from '../../api/chats/rooms';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { NextPage } from '../../components/list/NextPage';
import { useMe } from '../../context/session';
import { Bubble } from './Bubble';
import { toLines, type Line } from './chats.model';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageSheet } from './MessageSheet';

/** Someone reading further up than this is not moved by a new message. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const history = useMessages(room);
  const queue = useOutbox((outbox) => outbox.queue).filter(({ roomId }) => roomId === room.id);
  const lines = toLines(usableData(history) ?? [], queue, me);
  const [chosen, setChosen] = useState<{ line: Line; isOpen: boolean }>();
  const isPrivate = room.type === 'private';

  const list = useRef<FlatList<Line>>(null);
  const lastWritten = queue.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWritten]);

  const empty = (
    <Placard
      icon={MessageCircle}
      title={t('chats.noMessages')}
      help={t(isPrivate ? 'chats.privateHelp' : 'chats.sharedHelp')}
    />
  );
  return (
    <>
      <View style={styles.gutter}>
        <Loaded query={history} skeleton={lines.length === 0 && <ChatSkeleton />}>
          {() => lines.length === 0 && empty}
        </Loaded>
      </View>
      {/* FlashList 2.0 cannot be inverted, and a chat must open at its end and grow upwards. */}
      <FlatList
        ref={list}
        inverted
        data={lines}
        renderItem={({ item: line }) => (
          <Bubble
            line={line}
            showsSender={!isPrivate}
            onPress={() => setChosen({ line, isOpen: true })}
          />
        )}
        onEndReached={() =>
          history.hasNextPage && void history.fetchNextPage({ cancelRefetch: false })
        }
        ListFooterComponent={<NextPage query={history} />}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.gutter, styles.lines]}
      />
      {chosen && (
        <MessageSheet
          roomId={room.id}
          line={lines.find(({ key }) => key === chosen.line.key) ?? chosen.line}
          visible={chosen.isOpen}
          onClose={() => setChosen({ ...chosen, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.gutter },
  lines: { paddingVertical: SPACE.md },
});
