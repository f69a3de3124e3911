import type { ConsolePage } from '../../shell/page';

export const oversightPages: ConsolePage[] = [];
