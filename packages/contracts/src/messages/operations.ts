import type { Messages } from './phrase';

export const operationsMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
