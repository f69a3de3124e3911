import type { Strings } from '@lcs/client/translations';

export const wallet = {} satisfies Strings;
