import type { Strings } from '@lcs/client/translations';

export const quran = {} satisfies Strings;
