import type { Strings } from '@lcs/client/translations';

export const market = {} satisfies Strings;
