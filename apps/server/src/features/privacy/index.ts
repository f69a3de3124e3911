import type { Context } from '../../context';
import { addDeletion } from './deletion';
import { addExports } from './exports';

export function privacy(context: Context): void {
  addExports(context);
  addDeletion(context);
}
