import type { Strings } from '@lcs/client/translations';

export const polls = {} satisfies Strings;
