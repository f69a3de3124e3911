import type { Context } from '../../context';

export function privacy(_context: Context): void {}
