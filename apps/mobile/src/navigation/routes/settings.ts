import { links } from '@lcs/contracts/links';
import { ClosingScreen } from '../../screens/settings/ClosingScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { NotificationsScreen } from '../../screens/settings/NotificationsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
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
