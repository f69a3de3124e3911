import type { Context } from '../../context';

export function activities(_context: Context): void {}
