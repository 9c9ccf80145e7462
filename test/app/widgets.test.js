import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { refreshInBackground } from '../../jobs/lifecycle'
import { moveHereTo } from '../../stores/places'
import { SECOND_MS } from '../../utils/time/units'
import { fakeServices } from '../fakes'
import { fakeCountdown } from '../fakes/countdown'
import { LONDON } from '../fixtures/places'
import { openApp, passTime, tap } from '../support/app'

async function switchOn(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true)
  await passTime()
}

async function openWidgets() {
  const services = await openApp({ here: LONDON })
  await tap('Widgets & voice')
  return services
}

test("Today's speaker says the report", async () => {
  const { speech } = await openApp({ here: LONDON })
  await tap('Read the report aloud')

  expect(speech.said[0].text).toBe(
    'Sunset in London is at 18:13. Golden hour in London starts at 17:29. It lasts until 18:34. ' +
      'Tonight, the sky in London looks great, at 80 out of 100. It is worth going out.'
  )
})

test('a second tap stops the speaker', async () => {
  await openApp({ here: LONDON })
  await tap('Read the report aloud')
  await tap('Stop reading')

  expect(screen.getByLabelText('Read the report aloud')).toBeOnTheScreen()
})

test('the live countdown starts from Today', async () => {
  const { countdown } = await openApp({ here: LONDON })
  await switchOn('Countdown on the lock screen')

  expect(await countdown.runningFor()).toBe('here')
})

test("a countdown that the system refuses leads to the phone's settings", async () => {
  const { links } = await openApp({
    here: LONDON,
    countdown: fakeCountdown({ outcome: 'refused' }),
  })
  await switchOn('Countdown on the lock screen')
  await tap('Open Settings')

  expect(links.openSettings).toHaveBeenCalled()
})

test('the previews tick by the second', async () => {
  await openWidgets()
  await passTime(2 * SECOND_MS)

  expect(screen.getAllByText('41:58')).not.toHaveLength(0)
})

test('tapping a phrase speaks its answer', async () => {
  const { speech } = await openWidgets()
  await tap(/How long until golden hour/)

  expect(speech.said).toEqual([
    { text: 'Golden hour in London starts in 42 minutes, at 17:29.', language: 'en' },
  ])
})

test('the automatic countdown switch reaches the glance', async () => {
  const { glance } = await openWidgets()
  await switchOn('Start it every evening')

  await waitFor(() => expect(JSON.parse(glance.files.get('index.json')).autoCountdown).toBe(true))
})

test('buying premium unlocks the widgets at once', async () => {
  const { glance } = await openWidgets()
  await tap('Unlock widgets')
  await tap('Unlock Premium')

  expect(JSON.parse(glance.files.get('index.json')).premiumUntil).toBeGreaterThan(Date.now() / 1000)
})

test('the background task puts a new forecast into the glance with no screen', async () => {
  const services = fakeServices()
  moveHereTo(LONDON)
  await refreshInBackground(services)

  expect(JSON.parse(services.glance.files.get('here.json')).frames[0].sky.score).toBe(80)
})

test('tapping the phrase for the countdown starts it', async () => {
  const { countdown } = await openWidgets()
  await tap(/Start the countdown/)

  expect(await countdown.runningFor()).toBe('here')
})
