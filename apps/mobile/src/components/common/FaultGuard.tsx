import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { FailedPlacard } from './Placard';

// A browser can still record the fault as uncaught, which would close the app on a phone.
const report = Platform.select({ web: (error: unknown) => reportError(error) });

interface Props {
  /** Sets the failure in whatever the children would have brought, such as a page. */
  frame?: (failure: ReactNode) => ReactNode;
  children: ReactNode;
}

/** Keeps a fault in drawing one part from closing the app, and with it any upload or payment. */
export function FaultGuard({ frame = (failure) => failure, children }: Props): ReactNode {
  return (
    <ErrorBoundary
      onError={report}
      fallbackRender={({ error, resetErrorBoundary }) =>
        frame(<FailedPlacard error={error} retry={resetErrorBoundary} />)
      }
    >
      {children}
    </ErrorBoundary>
  );
}
