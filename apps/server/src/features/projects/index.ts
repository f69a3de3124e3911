import type { Context } from '../../context';

export function projects(_context: Context): void {}
