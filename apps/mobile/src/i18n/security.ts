import type { Strings } from '@lcs/client/translations';

export const security = {} satisfies Strings;
