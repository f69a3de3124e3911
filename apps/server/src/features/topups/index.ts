import type { Context } from '../../context';

export function topups(_context: Context): void {}
