import { links } from '@lcs/contracts/links';
import { HelpScreen } from '../../screens/help/HelpScreen';
import { PrivacyPolicyScreen, TermsScreen } from '../../screens/help/policyScreens';
import { ClosingScreen } from '../../screens/settings/ClosingScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { NotificationsScreen } from '../../screens/settings/NotificationsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { UnlockScreen } from '../../screens/settings/UnlockScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: links.settings.pattern },
  EditProfile: { screen: EditProfileScreen, linking: links.editProfile.pattern },
  Verification: { screen: VerificationScreen, linking: links.verification.pattern },
  Notifications: { screen: NotificationsScreen, linking: links.notificationSettings.pattern },
  Privacy: { screen: PrivacyScreen, linking: links.privacy.pattern },
  Credits: { screen: CreditsScreen, linking: links.credits.pattern },
};

export const closingScreens = { Closing: ClosingScreen };

export const lockedScreens = { Unlock: UnlockScreen };

export const helpScreens = {
  Help: { screen: HelpScreen, linking: links.help.pattern },
  Terms: { screen: TermsScreen, linking: links.terms.pattern },
  PrivacyPolicy: { screen: PrivacyPolicyScreen, linking: links.privacyPolicy.pattern },
};
