import type { Context } from '../../context';
import { QUEUES } from './queue';
import type { Stage } from './tables';
import { HEARTBEAT_SEC, Transcoder } from './transcoder';

export function transcoding(context: Context): void {
  const { jobs, http } = context;
  const transcoder = new Transcoder(context);
  for (const stage of Object.keys(QUEUES) as Stage[])
    jobs.work(QUEUES[stage], (job) => transcoder.work(job, stage));
  jobs.sweep('lost videos', HEARTBEAT_SEC, () => transcoder.recover());
  http.app.addHook('onClose', async () => transcoder.stop());
}
