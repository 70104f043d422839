import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logProblem, tolerate } from '../../utils/log';
import { noteResumed } from './network';

const TASK = 'send-outbox';
/** The shortest that either system accepts, in minutes. Both choose the real moment themselves. */
const INTERVAL = 15;

/** Call it while the entry module loads: the system may start the app without any view. */
export function keepWorkingInBackground(work: () => Promise<void>): void {
  defineTask(TASK, async () => {
    noteResumed();
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch (cause) {
      logProblem('Background sending', cause);
      return BackgroundTaskResult.Failed;
    }
  });
  void tolerate(
    'Registering the background task',
    registerTaskAsync(TASK, { minimumInterval: INTERVAL }),
  );
}
