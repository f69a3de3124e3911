import { Children, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { reportFault } from '../components/common/FaultGuard';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

function Guarded({ children }: { children: ReactNode }): ReactNode {
  const [faults, setFaults] = useState(0);
  const [retries, setRetries] = useState(0);
  useEffect(() => {
    if (faults === 0) return undefined;
    const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (faults - 1));
    const timer = setTimeout(() => setRetries(faults), wait);
    return () => clearTimeout(timer);
  }, [faults]);
  return (
    <ErrorBoundary
      fallback={null}
      resetKeys={[retries]}
      onError={(error) => {
        reportFault(error);
        setFaults((count) => count + 1);
      }}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A child that throws stops alone, and is started again a little later. */
export function EachGuarded({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, (child) => <Guarded>{child}</Guarded>);
}
