import type { Strings } from '@lcs/client/translations';

export const funding = {} satisfies Strings;
