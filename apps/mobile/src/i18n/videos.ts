import type { Strings } from '@lcs/client/translations';

export const videos = {} satisfies Strings;
