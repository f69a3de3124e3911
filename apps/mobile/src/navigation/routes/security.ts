import { ChangePinScreen } from '../../screens/security/ChangePinScreen';
import { ChangePhoneScreen, LinkEmailScreen } from '../../screens/security/contactScreens';
import { ResetPinScreen } from '../../screens/security/ResetPinScreen';
import { SecurityHubScreen } from '../../screens/security/SecurityHubScreen';
import { SessionsScreen } from '../../screens/security/SessionsScreen';
import { UnfreezeScreen } from '../../screens/security/UnfreezeScreen';

export const securityScreens = {
  SecurityHub: { screen: SecurityHubScreen, linking: 'settings/security' },
  ChangePin: { screen: ChangePinScreen, linking: 'settings/security/pin' },
  ResetPin: { screen: ResetPinScreen, linking: 'settings/security/reset' },
  Unfreeze: { screen: UnfreezeScreen, linking: 'settings/security/unfreeze' },
  ChangePhone: { screen: ChangePhoneScreen, linking: 'settings/security/phone' },
  LinkEmail: { screen: LinkEmailScreen, linking: 'settings/security/email' },
  Sessions: { screen: SessionsScreen, linking: 'settings/sessions' },
};
