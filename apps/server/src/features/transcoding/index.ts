import type { Context } from '../../context';

export function transcoding(_context: Context): void {}
