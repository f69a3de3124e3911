import { commerceMessages } from './commerce';
import { commonMessages } from './common';
import { communityMessages } from './community';
import { fundingMessages } from './funding';
import { identityMessages } from './identity';
import { mobilityMessages } from './mobility';
import { moderationMessages } from './moderation';
import { operationsMessages } from './operations';
import { privacyMessages } from './privacy';
import { staffMessages } from './staff';
import { uploadsMessages } from './uploads';
import { videosMessages } from './videos';
import { walletMessages } from './wallet';

export const REFUSALS = {
  ...identityMessages.refusals,
  ...commerceMessages.refusals,
  ...commonMessages.refusals,
  ...communityMessages.refusals,
  ...fundingMessages.refusals,
  ...mobilityMessages.refusals,
  ...moderationMessages.refusals,
  ...operationsMessages.refusals,
  ...privacyMessages.refusals,
  ...staffMessages.refusals,
  ...uploadsMessages.refusals,
  ...videosMessages.refusals,
  ...walletMessages.refusals,
};

export const CAUSES = {
  ...identityMessages.causes,
  ...commerceMessages.causes,
  ...commonMessages.causes,
  ...communityMessages.causes,
  ...fundingMessages.causes,
  ...mobilityMessages.causes,
  ...moderationMessages.causes,
  ...operationsMessages.causes,
  ...privacyMessages.causes,
  ...staffMessages.causes,
  ...uploadsMessages.causes,
  ...videosMessages.causes,
  ...walletMessages.causes,
};

export const NOTICES = {
  ...identityMessages.notices,
  ...commerceMessages.notices,
  ...commonMessages.notices,
  ...communityMessages.notices,
  ...fundingMessages.notices,
  ...mobilityMessages.notices,
  ...moderationMessages.notices,
  ...operationsMessages.notices,
  ...privacyMessages.notices,
  ...staffMessages.notices,
  ...uploadsMessages.notices,
  ...videosMessages.notices,
  ...walletMessages.notices,
};

export type RefusalCode = keyof typeof REFUSALS;
export type Cause = keyof typeof CAUSES;
export type NoticeKind = keyof typeof NOTICES;
