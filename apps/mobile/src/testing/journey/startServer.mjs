import { tsImport } from 'tsx/esm/api';
import { buildLocalCommand } from '../../../../../scripts/lib/command.mjs';
import { ROOT } from '../../../../../scripts/lib/shell.mjs';

/** One stand-in with its demo content, for both platforms' journeys. */
export default async function startServer() {
  const { startCommand } = await tsImport(`${ROOT}/e2e/support/standIn.ts`, import.meta.url);
  const args = [await buildLocalCommand(), 'demo', '--memory'];
  globalThis.journeyServer = await startCommand(process.execPath, args, { cwd: ROOT });
  process.env.JOURNEY_ORIGIN = globalThis.journeyServer.origin;
}
