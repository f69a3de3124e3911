import type { Context } from '../../context';

export function worship(_context: Context): void {}
