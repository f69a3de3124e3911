import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { reportCrash } from '../../api/system/crashes';
import { FailedPlacard } from './Placard';

// A browser can still record the fault as uncaught, which would close the app on a phone.
export function reportFault(error: unknown): void {
  if (Platform.OS === 'web') reportError(error);
  else void reportCrash(error);
}

interface Props {
  /** Sets the failure in whatever the children would have brought, such as a page. */
  frame?: (failure: ReactNode) => ReactNode;
  children: ReactNode;
}

/** Keeps a fault in drawing one part from closing the app, and with it any upload or payment. */
export function FaultGuard({ frame = (failure) => failure, children }: Props): ReactNode {
  return (
    <ErrorBoundary
      onError={reportFault}
      fallbackRender={({ error, resetErrorBoundary }) =>
        frame(<FailedPlacard error={error} retry={resetErrorBoundary} />)
      }
    >
      {children}
    </ErrorBoundary>
  );
}
