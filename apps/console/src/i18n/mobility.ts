import type { Strings } from '@lcs/client/translations';

export const mobility = {} satisfies Strings;
