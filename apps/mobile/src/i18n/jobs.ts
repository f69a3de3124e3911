import type { Strings } from '@lcs/client/translations';

export const jobs = {} satisfies Strings;
