import type { Strings } from '@lcs/client/translations';

export const transport = {} satisfies Strings;
