import type { Context } from '../../context';

export function polls(_context: Context): void {}
