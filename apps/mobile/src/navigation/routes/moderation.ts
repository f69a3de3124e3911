import { ContentDecisionsScreen } from '../../screens/moderation/ContentDecisionsScreen';
import { BlockedPeopleScreen } from '../../screens/people/BlockedPeopleScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';

export const moderationScreens = {
  ContentDecisions: { screen: ContentDecisionsScreen, linking: 'settings/decisions' },
  BlockedPeople: { screen: BlockedPeopleScreen, linking: 'settings/blocked' },
  Person: { screen: PersonScreen, linking: 'people/:id' },
};
