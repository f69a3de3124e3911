export type { GiftContext, GiftSubject } from './giftContexts';
export { maskName } from './maskName';
export { ofKind, paidTo, returnsOf } from './narrowings';
export { pay, type PaymentCall } from './pay';
export { midnightOf } from '../../platform/database/staffLists';
export { idRangeOf } from './periods';
export {
  findReceipt,
  walkReceipts,
  walletAccounts,
  within,
  type IdRange,
  type Narrowing,
  type Receipt,
  type ReceiptDescriber,
  type ReceiptSource,
} from './receipts';
export { findRecipient, LOOK_UP_LIMIT, type Recipient } from './recipients';
export { walletsChanged } from './signals';
export { walletSummary } from './summary';
export { describeTransfers, forgetTypedPhones, paymentNotice, transferPosting } from './transfers';
export { PaymentPause } from './pause';
