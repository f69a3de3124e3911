import type { ConsolePage } from '../../shell/page';

export const mobilityPages: ConsolePage[] = [];
