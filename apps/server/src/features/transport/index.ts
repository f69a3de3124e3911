import type { Context } from '../../context';

export function transport(_context: Context): void {}
