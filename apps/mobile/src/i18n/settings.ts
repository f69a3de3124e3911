import type { Strings } from '@lcs/client/translations';

export const settings = {} satisfies Strings;
