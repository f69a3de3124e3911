export { SessionsRow, VerificationRow } from './accountRows';
