import type { Messages } from './phrase';

export const privacyMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
