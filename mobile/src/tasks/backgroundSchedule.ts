import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { reportError } from '../device/crashReports';

const TASK_NAME = 'keep-up-to-date';

/** The least that Android allows. Both systems run it when they see fit, or never. */
const EVERY_MINUTES = 15;

export function scheduleBackgroundRun(run: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await run();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: EVERY_MINUTES }).catch(reportError);
}
