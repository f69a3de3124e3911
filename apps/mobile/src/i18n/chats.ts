import type { Strings } from '@lcs/client/translations';

export const chats = {} satisfies Strings;
