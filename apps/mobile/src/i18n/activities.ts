import type { Strings } from '@lcs/client/translations';

export const activities = {} satisfies Strings;
