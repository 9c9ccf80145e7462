import { BackgroundTaskResult } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { runPeriodically } from '../../../services/background'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

function runAsTheSystemWould(work) {
  runPeriodically(work)
  const [, task] = defineTask.mock.lastCall
  return task()
}

test('finished work is reported to the system as a success', async () => {
  expect(await runAsTheSystemWould(async () => {})).toBe(BackgroundTaskResult.Success)
})

test('failed work is reported to the system, not thrown', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})

  expect(await runAsTheSystemWould(() => Promise.reject(new Error('Locked')))).toBe(
    BackgroundTaskResult.Failed
  )
})
