import type { Context } from '../../context';
import { agents } from './agents/index';
import { books } from './books/index';
import { cashOuts } from './cashouts/index';
import { addToOversight } from './oversight';
import { addPartners } from './partners/routes';
import { addPayouts } from './payouts/routes';
import { statements } from './statements/index';
import { topUps } from './topups/index';

/** All money that enters or leaves the service. Each way passes through `movement.ts`. */
export function bank(context: Context): void {
  for (const add of [addPartners, topUps, cashOuts, addPayouts, statements, books, agents])
    add(context);
  addToOversight(context);
}
