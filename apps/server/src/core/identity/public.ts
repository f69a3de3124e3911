export { admitLateMoney, advanceDeletion, beginDeletion } from './closing';
export type { PersonalData } from './personalDataRegistry';
export {
  announce,
  finishResets,
  freezesOf,
  isResetDue,
  pinLockOf,
  type WalletRow,
} from './pin/freezes';
export { checkPin, checkPinIfSet, readWallet } from './pin/pin';
export { Sessions } from './signIn/sessions';
export { audit, auditRead } from './staff/audit';
export { dismissOperator, makeOperator } from './staff/operators';
export { enrol } from './staff/totp';
export {
  areBlocked,
  assertMayPost,
  assertNotBlocked,
  findUser,
  holdAuthor,
  isBannedIn,
  labelUser,
  lockPair,
  notBlocked,
  personIn,
  setPhotoUrl,
  suspendUser,
  toUserRecord,
  userForPhone,
  type UserRow,
} from './users';
export { closeVerification, dropVerifications, openVerification } from './verification/lifecycle';
export {
  approve,
  cancelApproval,
  findPendingApproval,
  propose,
  reject,
  type ApprovalKind,
  type ApprovalRow,
} from './staff/approvals';
export { listOperators } from './staff/operators';
export { frozen } from './pin/freezes';
export { once } from './attempts';
export { checkOwner } from './pin/lateSessions';
export {
  nationalNumberIndex,
  nationalNumberOf,
  sealNationalNumber,
} from './verification/nationalNumbers';
