import * as BackgroundTask from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'

const TASK_NAME = 'rimlight.refresh'
// Forecasts change about hourly. The system takes this as the shortest wait, not as a promise.
const INTERVAL_MIN = 60

/** Call this as the bundle loads: the system may start the app for the task alone, with no screen. */
export function runPeriodically(work) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await work()
      return BackgroundTask.BackgroundTaskResult.Success
    } catch (error) {
      console.warn('The background refresh failed', error)
      return BackgroundTask.BackgroundTaskResult.Failed
    }
  })
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN })
}
