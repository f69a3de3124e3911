import type { Context } from '../../context';

export function jobs(_context: Context): void {}
