import type { Strings } from '@lcs/client/translations';

export const upload = {} satisfies Strings;
