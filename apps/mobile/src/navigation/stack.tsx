import { links } from '@lcs/contracts/links';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSessionStage, type SessionStage } from '../context/session';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MarketScreen } from '../screens/market/MarketScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { AppShell } from './AppShell';
import { commerceScreens } from './routes/commerce';
import { communityScreens } from './routes/community';
import { fundingScreens } from './routes/funding';
import { ambulanceScreens, mobilityScreens } from './routes/mobility';
import { moderationScreens } from './routes/moderation';
import { recoveryScreens, securityScreens } from './routes/security';
import { closingScreens, helpScreens, lockedScreens, settingsScreens } from './routes/settings';
import { uploadScreens } from './routes/upload';
import { videosScreens } from './routes/videos';
import { walletScreens } from './routes/wallet';
import { worshipOpenScreens } from './routes/worship';
import { ScreenGuard } from './ScreenGuard';
import { TabBar } from './TabBar';

function during(...stages: SessionStage[]): () => boolean {
  return function useIsDuring() {
    return stages.includes(useSessionStage());
  };
}

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <ScreenGuard>{children}</ScreenGuard>,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: links.home.pattern },
    Jobs: { screen: JobsScreen, linking: links.jobs.pattern },
    Market: { screen: MarketScreen, linking: links.market.pattern },
    Wallet: { screen: WalletScreen, linking: links.wallet.pattern },
  },
});

// The first screen of the first group that applies is where the app opens.
export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <AppShell>{children}</AppShell>,
  screenLayout: ({ children }) => <ScreenGuard>{children}</ScreenGuard>,
  // From iOS 26 a swipe anywhere would go back, in the middle of scrubbing, trimming or a map.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  // A link opened while signed out is followed after signing in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  groups: {
    SignedOut: {
      if: during('signedOut'),
      screens: {
        SignIn: { screen: SignInScreen, linking: links.signIn.pattern },
        Code: CodeScreen,
      },
    },
    Locked: { if: during('locked'), screens: lockedScreens },
    NeedsProfile: { if: during('needsProfile'), screens: { ProfileSetup: ProfileSetupScreen } },
    Closing: { if: during('closing'), screens: closingScreens },
    SignedIn: {
      if: during('signedIn'),
      screens: {
        Tabs,
        ...videosScreens,
        ...uploadScreens,
        ...moderationScreens,
        ...communityScreens,
        ...commerceScreens,
        ...mobilityScreens,
        ...settingsScreens,
      },
    },
    // An account that is closing can still take its money out.
    Money: {
      if: during('signedIn', 'closing'),
      screens: {
        ...walletScreens,
        ...securityScreens,
        ...fundingScreens,
        Notices: { screen: NoticesScreen, linking: links.notices.pattern },
      },
    },
    Urgent: {
      if: during('signedIn', 'closing', 'locked'),
      screens: { ...ambulanceScreens, ...recoveryScreens },
    },
    Open: { screens: { ...worshipOpenScreens, ...helpScreens } },
  },
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
