import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ConfirmHost } from '../components/common/confirm';
import { Toasts } from '../components/common/toasts';
import { useSessionStage } from '../context/session';
import { useRootSheetScheme } from '../hooks/useDarkSheets';
import { ForcedScheme } from '../theme/theme';
import { EachGuarded } from './EachGuarded';
import { AccountLive } from './live/AccountLive';
import { AmbulanceLive } from './live/AmbulanceLive';
import { CommunityLive } from './live/CommunityLive';
import { FundingLive } from './live/FundingLive';
import { MobilityLive } from './live/MobilityLive';
import { ModerationLive } from './live/ModerationLive';
import { NewsLive } from './live/NewsLive';
import { SecurityLive } from './live/SecurityLive';
import { UpdateLive } from './live/UpdateLive';
import { UploadLive } from './live/UploadLive';
import { VideosLive } from './live/VideosLive';
import { WalletLive } from './live/WalletLive';
import { WorshipLive } from './live/WorshipLive';
import { useBackToHome } from './useBackToHome';
import { useNotificationTaps } from './useNotificationTaps';

/** What surrounds every screen: sheets, toasts, and each feature's work that outlasts its screens. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const stage = useSessionStage();
  const sheetScheme = useRootSheetScheme();
  useNotificationTaps();
  useBackToHome();
  return (
    <>
      <BottomSheetModalProvider>
        {children}
        <ForcedScheme value={sheetScheme}>
          <EachGuarded>
            <WorshipLive />
            {stage !== 'signedOut' && <AmbulanceLive />}
            {stage !== 'signedOut' && stage !== 'locked' && <AccountLive />}
            {(stage === 'signedIn' || stage === 'closing') && (
              <EachGuarded>
                <WalletLive />
                <SecurityLive />
                <FundingLive />
                <NewsLive />
              </EachGuarded>
            )}
            {stage === 'signedIn' && (
              <EachGuarded>
                <VideosLive />
                <UploadLive />
                <ModerationLive />
                <CommunityLive />
                <MobilityLive />
              </EachGuarded>
            )}
            <UpdateLive />
            <ConfirmHost />
          </EachGuarded>
        </ForcedScheme>
      </BottomSheetModalProvider>
      <EachGuarded>
        <Toasts />
      </EachGuarded>
    </>
  );
}
