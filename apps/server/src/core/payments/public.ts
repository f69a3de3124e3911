export type { GiftContext } from './giftContexts';
export { pay } from './pay';
export { firstIdOf, midnightOf } from './periods';
export {
  findReceipt,
  ofType,
  walkReceipts,
  walletAccounts,
  within,
  type Narrowing,
  type Receipt,
  type ReceiptDescriber,
  type ReceiptSource,
} from './receipts';
export { walletsChanged } from './signals';
export { customerOfRow, matchesSlip, refuseUsedBankRef } from './slips';
export { walletSummary } from './summary';
export { PaymentPause } from './pause';
