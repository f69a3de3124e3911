import type { Messages } from './phrase';

export const mobilityMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
