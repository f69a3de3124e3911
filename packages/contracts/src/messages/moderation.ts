import type { Messages } from './phrase';

export const moderationMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
