import type { Messages } from './phrase';

export const videosMessages = { refusals: {}, causes: {}, notices: {} } satisfies Messages;
