import type { Strings } from '@lcs/client/translations';

export const commerce = {} satisfies Strings;
