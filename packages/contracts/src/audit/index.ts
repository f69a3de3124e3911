import { fundingAudit } from './funding';
import { identityAudit } from './identity';
import { mobilityAudit } from './mobility';
import { moderationAudit } from './moderation';
import { staffAudit } from './staff';
import { walletAudit } from './wallet';

export const AUDIT_AREAS = [
  fundingAudit,
  identityAudit,
  mobilityAudit,
  moderationAudit,
  staffAudit,
  walletAudit,
];
