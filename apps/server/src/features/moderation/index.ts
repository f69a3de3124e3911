import type { Context } from '../../context';

export function moderation(_context: Context): void {}
