import type { AgentMovement, StaffAgent } from '@lcs/contracts/api/agents';

export interface AgentRow extends Pick<
  StaffAgent,
  'id' | 'partnerId' | 'ref' | 'status' | 'reason' | 'dailyLimit'
> {
  userId: string;
  createdAt: Date;
}

/** One change of an agent's float, with the id and reference of its transaction. */
export interface FloatMovementRow extends Pick<AgentMovement, 'id' | 'kind' | 'change' | 'ref'> {
  agentUserId: string;
  customerId: string | null;
  /** A pickup's cash-out, or the deposit that a correction took back. */
  recordId: string | null;
  day: string;
  handedOverAt: Date | null;
  createdAt: Date;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    agents: AgentRow;
    agentMovements: FloatMovementRow;
  }
}
