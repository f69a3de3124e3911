import type { Context } from '../../../context';
import { QUEUES } from './queue';
import type { Stage } from './tables';
import { HEARTBEAT_SEC, Transcoder } from './transcoder';

export function addTranscoding(context: Context): void {
  const { tasks, http } = context;
  const transcoder = new Transcoder(context);
  for (const stage of Object.keys(QUEUES) as Stage[])
    tasks.work(QUEUES[stage], (task) => transcoder.work(task, stage));
  tasks.sweep('lost videos', HEARTBEAT_SEC, () => transcoder.recover());
  http.app.addHook('onClose', async () => transcoder.stop());
}
