import type { Context } from '../../context';
import { addPin } from './pinRoutes';

export function security(context: Context): void {
  addPin(context);
}
