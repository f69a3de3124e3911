import { links } from '@lcs/contracts/links';
import { GroupScreen } from '../../screens/activities/GroupScreen';
import { GroupsScreen } from '../../screens/activities/GroupsScreen';
import { EditEventScreen, NewEventScreen } from '../../screens/activities/eventFormScreens';
import { EditGroupScreen, NewGroupScreen } from '../../screens/activities/groupFormScreens';
import { MembersScreen } from '../../screens/activities/MembersScreen';
import { ChatsScreen } from '../../screens/chats/ChatsScreen';
import { ChatWithScreen } from '../../screens/chats/ChatWithScreen';
import { RoomScreen } from '../../screens/chats/RoomScreen';
import { EditPollScreen, NewPollScreen } from '../../screens/polls/askScreens';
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
  EditActivityGroup: { screen: EditGroupScreen, linking: links.editActivityGroup.pattern },
  EditActivityEvent: { screen: EditEventScreen, linking: links.editActivityEvent.pattern },
  ActivityMembers: { screen: MembersScreen, linking: links.activityMembers.pattern },
  Polls: { screen: PollsScreen, linking: links.polls.pattern },
  NewPoll: { screen: NewPollScreen, linking: links.newPoll.pattern },
  EditPoll: { screen: EditPollScreen, linking: links.editPoll.pattern },
  Poll: { screen: PollScreen, linking: links.poll.pattern },
};
