import type { ConsolePage } from '../../shell/page';

export const fundingPages: ConsolePage[] = [];
