import type { Messages } from './phrase';

export const fundingMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
