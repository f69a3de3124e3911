import type { Context } from '../../context';

export function cashouts(_context: Context): void {}
