import type { Strings } from '@lcs/client/translations';

export const ambulance = {} satisfies Strings;
