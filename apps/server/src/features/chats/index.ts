import type { Context } from '../../context';

export function chats(_context: Context): void {}
