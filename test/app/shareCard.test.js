import { fireEvent, screen, within } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { sharing } from '../../services/sharing'
import { anEntry, placeCopy } from '../fixtures/entries'
import { LONDON, LONGYEARBYEN, REYKJAVIK } from '../fixtures/places'
import { openApp, tap } from '../support/app'
import { openJournal } from '../support/journal'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///cache/Rimlight.png'),
}))

const HIDDEN_TOO = { includeHiddenElements: true }
const card = () => screen.getByTestId('full-size-card', HIDDEN_TOO)
const photo = () => screen.queryByTestId('card-photo', HIDDEN_TOO)

async function openCard(changes) {
  await openJournal({ entries: [anEntry(changes)], sharing })
  await tap(/out of 5 stars/)
  await tap('Share')
}

beforeEach(() => jest.clearAllMocks())

test('acceptance check 11: share card', async () => {
  await openCard()
  await tap('Share the card')

  const [[view, { format }]] = captureRef.mock.calls
  const captured = screen.getByTestId(view.props.testID, HIDDEN_TOO)
  expect(captured).toHaveTextContent(/London.*19 March 2027.*Sky score80/)
  expect(format).toBe('png')
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Rimlight.png',
    expect.objectContaining({ mimeType: 'image/png' })
  )
})

test.each([
  ['Story', 1920],
  ['Square', 1080],
])('a %s is 1080 by %i pixels', async (shape, heightPx) => {
  await openCard()
  await tap(shape)
  await tap('Share the card')

  const [[, { width, height }]] = captureRef.mock.calls
  const scale = Platform.select({ ios: PixelRatio.get(), android: 1 })
  expect([width * scale, height * scale]).toEqual([1080, heightPx])
})

describe.each(['Horizon', 'Sun arc', 'Print'])('the %s template', (template) => {
  test('has the place, the date, the score and the times', async () => {
    await openCard()
    await tap(template)

    expect(card()).toHaveTextContent(/London19 March 2027Sky score80Great.*06:06.*18:11/)
  })

  test('prints no coordinates for a place that has no name', async () => {
    await openCard({ place: { ...placeCopy(LONDON), name: null } })
    await tap(template)

    expect(card()).toHaveTextContent(/Sunset19 March 2027/)
    expect(card()).not.toHaveTextContent(/°|51\.5/)
  })
})

test('with no score, the card shows the rating', async () => {
  await openCard({ sky: null })

  expect(within(card()).getByLabelText('4 out of 5 stars', HIDDEN_TOO)).toBeOnTheScreen()
})

test('a hidden sky is marked on the card', async () => {
  await openCard({ sky: { score: 68, hidden: 'lowCloud' } })

  expect(card()).toHaveTextContent(/68Low cloud/)
})

test('a sunset after midnight is dated by the evening that it ends', async () => {
  await openCard({ place: placeCopy(REYKJAVIK), takenAt: Date.parse('2026-06-22T00:02Z') })

  expect(card()).toHaveTextContent(/21 June 2026.*Sunset00:04\s\+1/)
})

test('the photo can be left out', async () => {
  await openCard()
  expect(photo()).toBeOnTheScreen()

  fireEvent(screen.getByLabelText('Photo'), 'valueChange', false)
  expect(photo()).toBeNull()
})

test('a card cannot be shared while its photo is loading', async () => {
  await openCard()
  fireEvent(photo(), 'loadStart')

  expect(screen.getByRole('button', { name: 'Share the card' })).toBeDisabled()
})

test('a card that cannot be drawn says so', async () => {
  await openCard()
  captureRef.mockRejectedValueOnce(new Error('No space left on device'))
  await tap('Share the card')

  expect(screen.getByText(/The card could not be made/)).toBeOnTheScreen()
})

describe('a day on Today', () => {
  async function openDayCard(options) {
    await openApp(options)
    await tap(/^Share/)
  }

  test('makes a card of its sunset', async () => {
    await openDayCard({ here: LONDON })

    expect(card()).toHaveTextContent(/SunsetLondon20 March 2027Sky score80.*Golden hour17:29/)
  })

  test('makes a card of its sunrise', async () => {
    await openDayCard({ here: LONDON })
    await tap('Sunrise', 'radio')

    expect(card()).toHaveTextContent(/SunriseLondon.*Golden hour05:44/)
  })

  test('says that the sun does not rise in polar night', async () => {
    await openDayCard({ here: LONGYEARBYEN, at: '2027-12-21T11:00Z' })

    expect(card()).toHaveTextContent(/Sun does not riseLongyearbyen/)
  })
})
