import type { ReactNode } from 'react';
import { useCashOuts } from '../../api/cashouts/cashouts';
import { CashOutRow } from './CashOutRow';
import { isUnderWay } from './cashOutStatus.model';

/** More would push the rest off a small screen; they are all in the history. */
const MOST_SHOWN = 2;

/** The newest cash-outs that are not yet paid or refunded. Children follow only if there are any. */
export function CashOutsUnderWay({ children }: { children?: ReactNode }): ReactNode {
  const underWay = useCashOuts().data?.filter(isUnderWay).slice(0, MOST_SHOWN);
  if (!underWay?.length) return null;
  return (
    <>
      {underWay.map((cashOut) => (
        <CashOutRow key={cashOut.id} cashOut={cashOut} />
      ))}
      {children}
    </>
  );
}
