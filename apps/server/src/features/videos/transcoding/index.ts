import { setMaxListeners } from 'node:events';
import { Gauge } from 'prom-client';
import type { Context } from '../../../context';
import { addCopies } from '../copies/index';
import { COVERS, drawCover } from './cover';
import { QUEUES } from './queue';
import type { Stage } from './tables';
import { HEARTBEAT_SEC, Transcoder } from './transcoder';

function measureBacklog({ db, metrics }: Context): void {
  new Gauge({
    name: 'videos_waiting',
    help: 'Videos with work left, by stage, and whether a fault of the server has put them off',
    labelNames: ['stage', 'put_off'],
    registers: [metrics],
    async collect() {
      const groups = db
        .selectFrom('transcodings')
        .select((eb) => [
          'stage',
          eb('faults', '>', 0).as('isPutOff'),
          eb.fn.countAll().as('count'),
        ])
        .groupBy(['stage', 'isPutOff']);
      this.reset();
      for (const { stage, isPutOff, count } of await groups.execute().catch(() => []))
        this.set({ stage, put_off: String(isPutOff) }, Number(count));
    },
  });
}

export function addTranscoding(context: Context): void {
  const { tasks, http } = context;
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  http.app.addHook('onClose', async () => stopping.abort());

  const transcoder = new Transcoder(context, signal);
  for (const stage of Object.keys(QUEUES) as Stage[])
    tasks.work(QUEUES[stage], () => transcoder.work(stage));
  tasks.sweep('lost videos', HEARTBEAT_SEC, () => transcoder.recover(), 'worker');
  tasks.work(COVERS, ({ videoId }) => drawCover(context, videoId, signal));
  addCopies(context, signal);
  measureBacklog(context);
}
