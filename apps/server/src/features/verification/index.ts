import type { Context } from '../../context';

export function verification(_context: Context): void {}
