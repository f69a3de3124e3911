import { staffQueueChanged } from '@lcs/contracts/api/staff';
import { pauseRoutes, systemRoutes } from '@lcs/contracts/api/system';
import { Refusal } from '@lcs/contracts/refusal';
import { withTimeout } from 'es-toolkit';
import { Counter } from 'prom-client';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { assertWritable } from '../../platform/database/installation';
import { forgetEndedWindows } from '../../platform/http/rateWindows';
import { staffRefresh } from '../../platform/realtime/frames';

const CRASH_LIMIT = { limit: { max: 60, perSec: 3600 } };

function addCrashReports({ http, log, metrics }: Context): void {
  // Not by version: anyone may report, and each new label would stay in memory.
  const crashes = new Counter({
    name: 'app_crashes_total',
    help: 'Crashes that the app reported. The log has each one',
    labelNames: ['platform'],
    registers: [metrics],
  });
  http.handle(
    systemRoutes.reportCrash,
    ({ body }) => {
      crashes.inc({ platform: body.platform });
      log.warn({ crash: body }, 'The app crashed');
      return Promise.resolve({});
    },
    CRASH_LIMIT,
  );
}

function addPause({ http, bus, clock, paymentPause }: Context): void {
  http.handle(pauseRoutes.current, async () => ({ message: await paymentPause.message() }));
  http.handle(pauseRoutes.set, async ({ viewer, body }) => {
    await paymentPause.set(body.message, async (trx) => {
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: body.message ? 'payments.pause' : 'payments.resume',
        targetId: 'payments',
        details: { reason: body.message ?? undefined },
      });
      await bus.send(trx, [staffRefresh({ ...pauseRoutes.set, path: pauseRoutes.current.path })]);
    });
    return body;
  });
}

export function system(context: Context): void {
  const { http, db, config, hub, tasks, clock } = context;
  hub.describe(staffQueueChanged);
  tasks.sweep('ended rate windows', 600, () => forgetEndedWindows(db, clock));
  http.handle(systemRoutes.health, async () => {
    await withTimeout(() => assertWritable(db), config.databaseTimeoutMs / 2).catch(() => {
      throw new Refusal('unavailable');
    });
    return { standIn: config.mode === 'stand-in' };
  });
  addCrashReports(context);
  addPause(context);
}
