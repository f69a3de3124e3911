import { links } from '@lcs/contracts/links';
import { ContentDecisionsScreen } from '../../screens/moderation/ContentDecisionsScreen';
import { BlockedPeopleScreen } from '../../screens/people/BlockedPeopleScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';

export const moderationScreens = {
  ContentDecisions: { screen: ContentDecisionsScreen, linking: links.decisions.pattern },
  BlockedPeople: { screen: BlockedPeopleScreen, linking: links.blockedPeople.pattern },
  Person: { screen: PersonScreen, linking: links.person.pattern },
};
