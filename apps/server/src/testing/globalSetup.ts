import type { TestProject } from 'vitest/node';
import { buildLocalCommand } from '../../../../scripts/lib/command.mjs';
import { startCluster } from './cluster';

declare module 'vitest' {
  interface ProvidedContext {
    clusterFolder: string;
    /** The bundled `lcs` command, for tests that need a process of its own. */
    command: string;
  }
}

export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  project.provide('command', await buildLocalCommand());
  const cluster = await startCluster({ fsync: false });
  project.provide('clusterFolder', cluster.folder);
  return cluster.remove;
}
