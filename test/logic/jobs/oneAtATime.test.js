import { setImmediate as nextTurn } from 'node:timers/promises'

import oneAtATime from '../../../jobs/oneAtATime'

test('calls during a run share one more run, which starts after it', async () => {
  const steps = []
  const run = oneAtATime(async () => {
    steps.push('start')
    await nextTurn()
    steps.push('end')
  })

  run()
  await Promise.resolve()
  await Promise.all([run(), run(), run()])

  expect(steps).toEqual(['start', 'end', 'start', 'end'])
})

test('a failed run does not block the next', async () => {
  const run = oneAtATime(
    jest.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue('done')
  )
  await run().catch(() => {})

  expect(await run()).toBe('done')
})
