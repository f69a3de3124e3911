import type { Strings } from '@lcs/client/translations';

export const gifts = {} satisfies Strings;
