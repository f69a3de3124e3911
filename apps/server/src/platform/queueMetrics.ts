import { Gauge, type Registry } from 'prom-client';
import type { Engine } from './database/engine';
import { Pacer } from './pacer';
import { Tasks } from './tasks';

interface Queues {
  engine: Engine;
  tasks: Tasks;
  pacer: Pacer;
}

/** How much waits, at each place where work can queue. */
export function measureQueues(registry: Registry, { engine, tasks, pacer }: Queues): void {
  const registers = [registry];
  new Gauge({
    name: 'database_connections',
    help: "Each lane's connections in use, and the queries that wait for one",
    labelNames: ['lane', 'state'],
    registers,
    collect() {
      for (const { lane, busy, waiting } of engine.connections()) {
        this.set({ lane, state: 'busy' }, busy);
        this.set({ lane, state: 'waiting' }, waiting);
      }
    },
  });
  new Gauge({
    name: 'requests_waiting',
    help: 'Requests that have yet to start. Payments never wait here',
    registers,
    collect() {
      this.set(pacer.size);
    },
  });
  new Gauge({
    name: 'tasks_waiting',
    help: 'Background tasks that no process has begun',
    labelNames: ['queue'],
    registers,
    async collect() {
      this.reset();
      // The other figures matter most just when the database is away.
      for (const { name, count } of await tasks.countWaiting().catch(() => []))
        this.set({ queue: name }, count);
    },
  });
}
