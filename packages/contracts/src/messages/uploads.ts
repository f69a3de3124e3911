import type { Messages } from './phrase';

export const uploadsMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
