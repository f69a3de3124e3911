import type { Context } from '../../context';

export function gifts(_context: Context): void {}
