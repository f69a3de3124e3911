import type { Strings } from '@lcs/client/translations';

export const people = {} satisfies Strings;
