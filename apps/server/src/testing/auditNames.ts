import { expect } from 'vitest';
import type { Context } from '../context';
import { namedActions } from '../features/staff/auditEntries';

/** Run after every test file, so that no action which a test takes can reach the log unnamed. */
export async function expectNamedActions(context: Context): Promise<void> {
  const logged = await context.db.selectFrom('auditLog').select('action').distinct().execute();
  const named = namedActions(context);
  const unnamed = logged.map(({ action }) => action).filter((action) => !named.has(action));
  expect(unnamed, 'Name these in packages/contracts/src/audit').toEqual([]);
}
