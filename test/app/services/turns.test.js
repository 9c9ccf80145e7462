import { turns } from '../../../services/turns'
import { leaveApp, passTime, resumeApp } from '../../support/app'

async function giveWayAfterLongWork() {
  jest.setSystemTime(Date.now() + 100)
  const carryOn = jest.fn()
  turns.giveWay().then(carryOn)
  await new Promise(setImmediate)
  return carryOn
}

let testStart = Date.now()
beforeEach(() => {
  testStart += 1000
  jest.useFakeTimers({ now: testStart, doNotFake: ['setImmediate'] })
  return resumeApp()
})

test('long work waits until taps have had a turn', async () => {
  const carryOn = await giveWayAfterLongWork()
  expect(carryOn).not.toHaveBeenCalled()

  await passTime()
  expect(carryOn).toHaveBeenCalled()
})

test('waiting work carries on when the app is left and its timers stop', async () => {
  const carryOn = await giveWayAfterLongWork()
  jest.clearAllTimers()
  await leaveApp()

  expect(carryOn).toHaveBeenCalled()
})

test('in the background, work does not wait', async () => {
  await leaveApp()

  expect(await giveWayAfterLongWork()).toHaveBeenCalled()
})
