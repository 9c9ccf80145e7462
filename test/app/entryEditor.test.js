import { fireEvent, screen } from '@testing-library/react-native'

import { journal } from '../../stores/journal'
import { selectActivePlace, usePlaces } from '../../stores/places'
import { MOST_PHOTO_BYTES } from '../../utils/journal/entry'
import { SECOND_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { fakeDevice, fakeDialogs, fakeLocation } from '../fakes/phone'
import { fakePhotoPicker } from '../fakes/photoPicker'
import { anEntry } from '../fixtures/entries'
import { asSpot, LISBON, LONDON, PARIS } from '../fixtures/places'
import { FAIR_40 } from '../fixtures/skies'
import { leaveApp, passTime, resumeApp, tap } from '../support/app'
import { openJournal, rateAndSave, startEntry, typeNote } from '../support/journal'

const row = (name) => screen.getByRole('button', { name })
const savedEntry = () => journal.shown()[0]

async function startWith(picked, options) {
  const services = await openJournal({ photoPicker: fakePhotoPicker(picked), ...options })
  await startEntry()
  return services
}

async function searchPlace(name) {
  await tap('Place')
  await tap('Search a place')
  fireEvent.changeText(screen.getByRole('searchbox'), name)
  await passTime(SECOND_MS)
  await tap(name)
}

describe('when and where', () => {
  test('a photo time with no zone is read on its place’s clock', async () => {
    const inSingapore = { GPSLatitude: 1.29, GPSLongitude: 103.85 }
    await startWith(
      { exif: { DateTimeOriginal: '2023:12:30 23:04:21', ...inSingapore } },
      { device: fakeDevice({ timezone: 'America/New_York' }) }
    )
    await rateAndSave()

    expect(row(/30 December 2023, 23:04/)).toBeOnTheScreen()
    expect(savedEntry().takenAt).toBe(Date.parse('2023-12-30T23:04+08:00'))
  })

  test.each([
    ['no GPS', {}],
    ['0°, 0°', { GPSLatitude: 0, GPSLongitude: 0 }],
  ])('a photo with %s asks for its place', async (_, exif) => {
    await startWith({ exif }, { here: LONDON })
    await rateAndSave()

    expect(screen.getByText('Choose the place where you took the photo.')).toBeOnTheScreen()
    expect(journal.shown()).toEqual([])
  })

  test('a photo with no date asks for it to be checked', async () => {
    await startWith({ exif: {} })

    expect(screen.getByText(/does not say when it was taken/)).toBeOnTheScreen()
  })

  test('a photo from the camera was taken here and now', async () => {
    await openJournal({ location: fakeLocation({ permission: 'granted', position: PARIS }) })
    await startEntry('Take a photo')
    await rateAndSave()

    expect(row(/^Paris, 20 March 2027, 17:47/)).toBeOnTheScreen()
  })

  test('an entry keeps its own copy of the Spot that is chosen', async () => {
    const spot = asSpot(LISBON, { name: 'The castle' })
    await startWith({}, { spots: [spot] })
    await tap('Place')
    await tap('The castle')
    await rateAndSave()

    const { name, lat, lon, timezone } = spot
    expect(savedEntry().place).toEqual({ name, lat, lon, timezone })
  })

  test('any place can be searched for, and Today’s stays as it is', async () => {
    await startWith({}, { here: LONDON })
    await searchPlace('Lisbon')
    await rateAndSave()

    expect(savedEntry().place.name).toBe('Lisbon')
    expect(selectActivePlace(usePlaces.getState()).name).toBe('London')
  })
})

describe('the photo', () => {
  test('is refused with a clear message over 25 MB', async () => {
    await startWith({ bytes: MOST_PHOTO_BYTES + 1 })

    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 25 MB/)
  })

  test('is taken at exactly 25 MB', async () => {
    await startWith({ bytes: MOST_PHOTO_BYTES })

    expect(row('Save')).toBeOnTheScreen()
  })

  test('is refused if it cannot be decoded', async () => {
    const { photos } = await openJournal()
    photos.resize = () => Promise.reject(new Error('Corrupted image data'))
    await startEntry()

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/)
  })

  test('leads to Settings if the camera is not allowed', async () => {
    const { links } = await openJournal({ photoPicker: fakePhotoPicker({ status: 'denied' }) })
    await startEntry('Take a photo')
    await tap('Open Settings')

    expect(links.openSettings).toHaveBeenCalled()
  })
})

describe('saving', () => {
  test('needs a rating', async () => {
    await startWith()
    await tap('Save')

    expect(screen.getByText('Give the photo 1 to 5 stars.')).toBeOnTheScreen()
  })

  test('refuses a note that is too long, and says by how much', async () => {
    await startWith()
    typeNote('a'.repeat(520))
    await rateAndSave()

    expect(screen.getByText(/up to 500 characters, and this one has 520/)).toBeOnTheScreen()
    expect(journal.shown()).toEqual([])
  })

  test('on a full disk says so, and keeps what was typed for another try', async () => {
    const { photos } = await startWith()
    typeNote('Mist on the river')
    photos.isFull = true
    await rateAndSave()
    expect(screen.getByRole('alert')).toHaveTextContent(/Free some space/)

    photos.isFull = false
    await tap('Save')
    expect(journal.shown()).toMatchObject([{ note: 'Mist on the river' }])
  })

  test('works offline, and the score and the name arrive once online', async () => {
    const { api } = await startWith({}, { api: fakeApi({ isOnline: false }) })
    await rateAndSave()
    expect(savedEntry()).toMatchObject({ sky: null, place: { name: null } })

    api.isOnline = true
    await leaveApp()
    await resumeApp()
    expect(savedEntry()).toMatchObject({ sky: { score: 80 }, place: { name: 'London' } })
  })
})

describe('editing', () => {
  async function openEditor(options) {
    const api = fakeApi({ sky: FAIR_40 })
    const services = await openJournal({ entries: [anEntry()], api, ...options })
    await tap(/^London, 19 March/)
    await tap('Edit')
    return services
  }

  test('the date looks the score up again', async () => {
    await openEditor()
    await tap('Date')
    await tap('Thursday 18 March')
    await tap('Save')

    expect(savedEntry()).toMatchObject({ date: '2027-03-18', sky: { score: 40 } })
  })

  test('the place looks the score up again', async () => {
    await openEditor()
    await searchPlace('Lisbon')
    await tap('Save')

    expect(journal.shown()).toMatchObject([{ place: { name: 'Lisbon' }, sky: { score: 40 } }])
  })

  test('the note keeps the score', async () => {
    await openEditor()
    typeNote('Better than forecast')
    await tap('Save')

    expect(savedEntry()).toMatchObject({ note: 'Better than forecast', sky: { score: 80 } })
  })

  test('asks before changes are thrown away', async () => {
    await openEditor({ dialogs: fakeDialogs({ agrees: false }) })
    typeNote('Half a thought')
    await tap('Close')

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought')
  })

  test('closes without a question when nothing has changed', async () => {
    await openEditor({ dialogs: fakeDialogs({ agrees: false }) })
    await tap('Close')

    expect(screen.queryByText('Edit entry')).toBeNull()
  })
})
