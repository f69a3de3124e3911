import type { ConsolePage } from '../../shell/page';

export const commercePages: ConsolePage[] = [];
