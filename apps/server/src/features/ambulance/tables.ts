import type { AmbulanceRequest } from '@lcs/contracts/api/ambulance';

export type RequestRow = Omit<AmbulanceRequest, 'createdAt' | 'calledAgainAt' | 'endedAt'> & {
  /** The caller's number, which the board needs even if the account is deleted meanwhile. */
  phone: string | null;
  /** The session that called, if it was locked. */
  lockedSessionId: string | null;
  /** It is open, or was cancelled after dispatch and nobody has acknowledged that. */
  isOnBoard: boolean;
  endedAt: Date | null;
  calledAgainAt: Date | null;
  createdAt: Date;
};

declare module '../../platform/database/tables' {
  interface Tables {
    ambulanceRequests: RequestRow;
  }
}
