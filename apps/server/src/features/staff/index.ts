import type { Context } from '../../context';

export function staff(_context: Context): void {}
