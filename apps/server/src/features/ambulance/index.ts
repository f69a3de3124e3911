import type { Context } from '../../context';

export function ambulance(_context: Context): void {}
