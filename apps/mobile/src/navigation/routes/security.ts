import { links } from '@lcs/contracts/links';
import { ChangePinScreen } from '../../screens/security/ChangePinScreen';
import { ChangePhoneScreen, LinkEmailScreen } from '../../screens/security/contactScreens';
import { ResetPinScreen } from '../../screens/security/ResetPinScreen';
import { SecurityHubScreen } from '../../screens/security/SecurityHubScreen';
import { SessionsScreen } from '../../screens/security/SessionsScreen';
import { UnfreezeScreen } from '../../screens/security/UnfreezeScreen';

export const securityScreens = {
  SecurityHub: { screen: SecurityHubScreen, linking: links.security.pattern },
  ChangePin: { screen: ChangePinScreen, linking: links.changePin.pattern },
  Unfreeze: { screen: UnfreezeScreen, linking: links.unfreeze.pattern },
  ChangePhone: { screen: ChangePhoneScreen, linking: links.changePhone.pattern },
  LinkEmail: { screen: LinkEmailScreen, linking: links.linkEmail.pattern },
  Sessions: { screen: SessionsScreen, linking: links.sessions.pattern },
};

export const recoveryScreens = {
  ResetPin: { screen: ResetPinScreen, linking: links.resetPin.pattern },
};
