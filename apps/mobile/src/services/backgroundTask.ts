import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'look-for-news';
/** The least that Android allows. Both systems may wait much longer. */
const EVERY_MINUTES = 15;

/** Work that the system runs now and then while the app is out of sight, or closed. */
export const backgroundTask = {
  /** Call it as the bundle loads: the system may start the app with no screen. */
  define(work: () => Promise<void>): void {
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  start: (): Promise<void> => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }),
  stop: (): Promise<void> => unregisterTaskAsync(TASK),
};
