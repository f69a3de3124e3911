import type { Context } from '../../context';

export function people(_context: Context): void {}
