import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivateRoom } from '../../api/chats/rooms';
import { Loaded } from '../../components/common/Loaded';
import { startUnsent } from '../../components/forms/Composer';
import { Screen } from '../../components/layout/Screen';
import { takeOpening } from '../../components/post/ChatButton';
import { replaceWith } from '../../utils/stackActions';
import { ChatSkeleton } from './ChatSkeleton';

/** Finds the private chat with a person, and gives way to it. */
export function ChatWithScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = route.params;
  const room = usePrivateRoom(userId);
  const id = room.data?.id;
  useEffect(() => {
    if (!id) return;
    const opening = takeOpening(userId);
    if (opening) startUnsent(id, opening);
    navigation.dispatch(replaceWith('ChatRoom', { id }));
  }, [id, userId, navigation]);
  return (
    <Screen title={t('home.sections.Chats')}>
      <Loaded query={room} skeleton={<ChatSkeleton />}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
