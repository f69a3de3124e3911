import type { ConsolePage } from '../../shell/page';

export const walletPages: ConsolePage[] = [];
