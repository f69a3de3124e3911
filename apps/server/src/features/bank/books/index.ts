import { bookRoutes, type CorrectionKind } from '@lcs/contracts/api/books';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import type { Context } from '../../../context';
import { propose, type PersonalData } from '../../../core/identity/public';
import { paginateCounted } from '../../../platform/database/staffLists';
import { fact } from '../facts';
import { booksChanged } from '../movement';
import { assign } from './assign';
import { charge, deposit, opening, revenue } from './atBank';
import type { Corrector } from './correction';
import { closeDay } from './dayClose';
import { onBankDays, selectEntries } from './entries';
import { inSnapshot } from './snapshot';
import { takeBack } from './takeBack';

const CORRECTORS: { [Kind in CorrectionKind]: Corrector<Kind, unknown> } = {
  take_back: takeBack,
  deposit,
  charge,
  revenue,
  opening,
  assign,
};

const personalData: PersonalData = {
  section: 'bank',
  tables: { bankEntries: 'kept', bankLines: 'kept', bankStatements: 'kept', payouts: 'kept' },
  export: (db, userId) =>
    db
      .selectFrom('bankEntries')
      .select(['kind', 'day', 'amount', 'bankRef'])
      .where('userId', '=', userId)
      .orderBy('id'),
};

export function books(context: Context): void {
  const { http, db, bus, clock } = context;
  context.approvalKinds.push(...Object.values(CORRECTORS));
  context.personalData.push(personalData);

  http.handle(bookRoutes.dayClose, ({ query }) =>
    inSnapshot(db, (trx) => closeDay(trx, query.day ?? libyanDay(clock.now()))),
  );

  http.handle(bookRoutes.entries, ({ query: { q, ...page } }) => {
    const days = (page.from ?? page.to) ? page : { from: libyanDay(clock.now()) };
    const entries = selectEntries(db);
    const shown = q ? entries.where('refKey', '=', bankRefKey(q)) : entries.where(onBankDays(days));
    return paginateCounted(shown, page, { amountColumn: 'amount' });
  });

  http.handle(bookRoutes.correct, ({ viewer, body }) =>
    db.transaction().execute(async (trx) => {
      const corrector = CORRECTORS[body.kind] as Corrector<CorrectionKind, unknown>;
      const { facts, ...prepared } = await corrector.prepare(context, trx, body, viewer.id);
      const approvalId = await propose(context, trx, corrector, {
        ...prepared,
        proposerId: viewer.id,
        facts: [...facts, fact.text('reason', body.reason)],
      });
      await bus.send(trx, [booksChanged]);
      return { approvalId };
    }),
  );
}
