const LEDGER = 'apps/server/src/ledger';
const PAYMENTS = 'apps/server/src/core/payments';
const PIN = 'apps/server/src/core/identity/pin';

/** Each mutant loads its tests anew, so these are only tests that start no server. */
export const PARTS = {
  ledger: { sources: `${LEDGER}/*.ts`, tests: `${LEDGER}/*.test.ts` },
  payments: { sources: `${PAYMENTS}/*.ts`, tests: `${PAYMENTS}/*.test.ts` },
  pin: { sources: `${PIN}/{pin,pinHash,freezes,tries}.ts`, tests: `${PIN}/pinCheck.test.ts` },
};
