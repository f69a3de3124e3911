import type { Context } from '../../context';

export function market(_context: Context): void {}
