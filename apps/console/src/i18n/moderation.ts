import type { Strings } from '@lcs/client/translations';

export const moderation = {} satisfies Strings;
