import type { ConsolePage } from '../../shell/page';

export const moderationPages: ConsolePage[] = [];
