import type { Strings } from '@lcs/client/translations';

export const adhkar = {} satisfies Strings;
