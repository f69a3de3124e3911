import type { TestProject } from 'vitest/node';
import { startCluster } from './cluster';

declare module 'vitest' {
  interface ProvidedContext {
    clusterFolder: string;
  }
}

export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const cluster = await startCluster({ fsync: false });
  project.provide('clusterFolder', cluster.folder);
  return cluster.remove;
}
