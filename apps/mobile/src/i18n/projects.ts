import type { Strings } from '@lcs/client/translations';

export const projects = {} satisfies Strings;
