import { ClosingScreen } from '../../screens/settings/ClosingScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { NotificationsScreen } from '../../screens/settings/NotificationsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
  Verification: { screen: VerificationScreen, linking: 'wallet/verification' },
  Notifications: { screen: NotificationsScreen, linking: 'settings/notifications' },
  Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
  Credits: { screen: CreditsScreen, linking: 'settings/credits' },
};

export const closingScreens = { Closing: ClosingScreen };
