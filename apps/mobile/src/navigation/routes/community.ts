import { links } from '@lcs/contracts/links';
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
  Chats: { screen: ChatsScreen, linking: links.chats.pattern },
  ChatRoom: { screen: RoomScreen, linking: links.chat.pattern },
  ChatWith: { screen: ChatWithScreen, linking: links.chatWith.pattern },
  Activities: { screen: GroupsScreen, linking: links.activities.pattern },
  NewActivityGroup: { screen: NewGroupScreen, linking: links.newActivityGroup.pattern },
  ActivityGroup: { screen: GroupScreen, linking: links.activityGroup.pattern },
  NewActivityEvent: { screen: NewEventScreen, linking: links.newActivityEvent.pattern },
  Polls: { screen: PollsScreen, linking: links.polls.pattern },
  NewPoll: { screen: NewPollScreen, linking: links.newPoll.pattern },
  Poll: { screen: PollScreen, linking: links.poll.pattern },
};
