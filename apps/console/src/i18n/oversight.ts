import type { Strings } from '@lcs/client/translations';

export const oversight = {} satisfies Strings;
