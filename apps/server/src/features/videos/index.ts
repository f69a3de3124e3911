import type { Context } from '../../context';

export function videos(_context: Context): void {}
