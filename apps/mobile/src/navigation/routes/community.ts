import { GroupScreen } from '../../screens/activities/GroupScreen';
import { GroupsScreen } from '../../screens/activities/GroupsScreen';
import { NewEventScreen } from '../../screens/activities/NewEventScreen';
import { NewGroupScreen } from '../../screens/activities/NewGroupScreen';
import { ChatsScreen } from '../../screens/chats/ChatsScreen';
import { ChatWithScreen } from '../../screens/chats/ChatWithScreen';
import { RoomScreen } from '../../screens/chats/RoomScreen';
import { NewPollScreen } from '../../screens/polls/NewPollScreen';
import { PollScreen } from '../../screens/polls/PollScreen';
import { PollsScreen } from '../../screens/polls/PollsScreen';

export const communityScreens = {
  Chats: { screen: ChatsScreen, linking: 'chats' },
  ChatRoom: { screen: RoomScreen, linking: 'chats/:id' },
  ChatWith: { screen: ChatWithScreen, linking: 'chats/with/:userId' },
  Activities: { screen: GroupsScreen, linking: 'activities' },
  NewActivityGroup: { screen: NewGroupScreen, linking: 'activities/new' },
  ActivityGroup: { screen: GroupScreen, linking: 'activities/:id' },
  NewActivityEvent: { screen: NewEventScreen, linking: 'activities/:id/events/new' },
  Polls: { screen: PollsScreen, linking: 'polls' },
  NewPoll: { screen: NewPollScreen, linking: 'polls/new' },
  Poll: { screen: PollScreen, linking: 'polls/:id' },
};
