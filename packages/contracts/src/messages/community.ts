import type { Messages } from './phrase';

export const communityMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
