import type { Messages } from './phrase';

export const commerceMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
