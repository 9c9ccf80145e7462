import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'

import { enableSync, recordSignIn } from '../../stores/account'
import { journal } from '../../stores/journal'
import { entryKey } from '../../utils/journal/createJournal'
import { fakeDialogs } from '../fakes/phone'
import { fakeSession } from '../fakes/session'
import { anEntry, manyEntries, placeCopy } from '../fixtures/entries'
import { LISBON, PARIS } from '../fixtures/places'
import { reopenApp, tap } from '../support/app'
import { openJournal, rateAndSave, startEntry, typeNote } from '../support/journal'

const shotAt = (place, time, number) =>
  anEntry({ place: placeCopy(place), takenAt: Date.parse(time) }, number)

const THREE_ENTRIES = [
  anEntry(),
  shotAt(PARIS, '2027-03-02T17:30Z', 2),
  shotAt(LISBON, '2027-01-10T17:30Z', 3),
]

const entryLink = (name) => screen.queryByRole('button', { name })

test('acceptance check 6: journal entry', async () => {
  await openJournal({ isPremium: true })
  await startEntry()
  typeNote('The whole river went pink.')
  await rateAndSave()
  expect(entryLink('London, 19 March 2027, 18:05, 4 out of 5 stars')).toBeOnTheScreen()

  await tap('Calendar')
  await tap('Friday 19 March, 1 photo')
  expect(entryLink(/^London/)).toHaveTextContent(/The whole river went pink/)

  await tap('Back')
  await tap('Insights')
  expect(screen.getByRole('summary', { name: 'Entries' })).toHaveTextContent('Entries1')
})

describe('the grid', () => {
  test('goes by month, newest first', async () => {
    await openJournal({ entries: THREE_ENTRIES })
    const months = screen.getAllByRole('heading', { name: /2027/ })

    expect(months.map((month) => month.props.children)).toEqual(['March 2027', 'January 2027'])
  })

  test('draws only the top of a large journal', async () => {
    await openJournal({ entries: manyEntries(500) })

    expect(screen.getAllByTestId('thumbnail').length).toBeLessThan(50)
  })

  test('finds its photos after iOS has moved the documents folder', async () => {
    const services = await openJournal()
    await startEntry()
    await rateAndSave()
    services.photos.documents = 'file:///moved/'
    await reopenApp(services)
    await tap('Journal')

    const [path] = await services.photos.list()
    expect(screen.getByTestId('thumbnail')).toHaveProp('source', [{ uri: `file:///moved/${path}` }])
  })

  test('says when an entry could not be read', async () => {
    await AsyncStorage.setItem(entryKey('damaged'), '{')
    await journal.reload()
    await openJournal()

    expect(screen.getByRole('alert')).toHaveTextContent(/One entry could not be read/)
  })

  test('can be opened again after the storage failed', async () => {
    await openJournal()
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database is locked'))
    await act(() => journal.reload().catch(() => {}))
    expect(screen.getByText('Your journal could not be opened')).toBeOnTheScreen()

    await tap('Try again')
    expect(screen.getByText('Keep your best skies')).toBeOnTheScreen()
  })
})

describe('an entry', () => {
  async function openEntry(changes, options) {
    const services = await openJournal({ entries: [anEntry(changes)], ...options })
    await tap(/^London, 19 March/)
    return services
  }

  test('shows its photo alone when that is tapped', async () => {
    await openEntry()
    await tap('Enlarge the photo')

    expect(screen.getByLabelText('Photo')).toBeOnTheScreen()
  })

  test('marks a sky that was forecast to be hidden', async () => {
    await openEntry({ sky: { score: 68, hidden: 'lowCloud' } })

    expect(screen.getByText('Good, probably hidden')).toBeOnTheScreen()
  })

  test('says when its photo has not been downloaded', async () => {
    await openEntry({ localPhotoUri: null })

    expect(screen.getByText('The photo is not on this phone yet')).toBeOnTheScreen()
  })

  test('leads on to the one before it', async () => {
    await openEntry({}, { entries: THREE_ENTRIES })
    await tap('Older entry')

    expect(screen.getByRole('heading', { name: 'Paris' })).toBeOnTheScreen()
  })

  test('leaves the grid when it is deleted', async () => {
    await openEntry()
    await tap('Delete')

    expect(screen.getByText('Keep your best skies')).toBeOnTheScreen()
  })

  test('stays if the user thinks better of deleting it', async () => {
    await openEntry({}, { dialogs: fakeDialogs({ agrees: false }) })
    await tap('Delete')

    expect(journal.shown()).toHaveLength(1)
  })

  test('says so if another phone deletes it while it is open', async () => {
    await openEntry()
    await act(() => journal.update([anEntry().id], () => null))

    expect(screen.getByText('This entry was deleted')).toBeOnTheScreen()
  })

  describe('whose sync failed', () => {
    function openSyncing(changes) {
      recordSignIn({ userId: 'ana@example.com', email: 'ana@example.com' })
      enableSync()
      return openEntry(
        { syncState: 'failed', ...changes },
        { session: fakeSession('ana@example.com') }
      )
    }

    test('shows no sync state while sync is off', async () => {
      await openEntry({ syncState: 'failed' })

      expect(screen.queryByText(/synced/i)).toBeNull()
    })

    test('can be retried by hand', async () => {
      await openSyncing()
      await tap('Try again')

      expect(screen.getByText('Synced')).toBeOnTheScreen()
    })

    test('offers no retry if the photo is too large', async () => {
      await openSyncing({ isTooLarge: true })

      expect(screen.getByRole('alert')).toHaveTextContent(/too large to sync/)
      expect(screen.queryByText('Try again')).toBeNull()
    })
  })
})

describe('the calendar', () => {
  beforeEach(async () => {
    await openJournal({ entries: THREE_ENTRIES })
    await tap('Calendar')
  })

  test('lists the entries of the day that is tapped', async () => {
    await tap('Tuesday 2 March, 1 photo')

    expect(entryLink(/^Paris/)).toBeOnTheScreen()
    expect(entryLink(/^London/)).toBeNull()
  })

  test('says when a month has no photos', async () => {
    await tap('Previous month')

    expect(screen.getByText('No photos this month')).toBeOnTheScreen()
  })

  test('opens another month on its latest photo', async () => {
    await tap('Previous month')
    await tap('Previous month')

    expect(entryLink(/^Lisbon/)).toBeOnTheScreen()
  })
})

describe('Insights', () => {
  async function openInsights(entries) {
    await openJournal({ entries, isPremium: true })
    await tap('Insights')
  }

  test('leads a free user to the Paywall', async () => {
    await openJournal()
    await tap('Insights, with Premium')

    expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen()
  })

  test('invites a first photo when there is nothing to count', async () => {
    await openInsights([])

    expect(screen.getByText('Nothing to count yet')).toBeOnTheScreen()
  })

  test('averages the ratings', async () => {
    await openInsights([5, 4, 4].map((rating, number) => anEntry({ rating }, number)))

    expect(screen.getByRole('summary', { name: 'Average rating' })).toHaveTextContent(/4\.3/)
  })

  test('pages back through the months of a long journal', async () => {
    await openInsights([anEntry(), shotAt(PARIS, '2025-06-02T19:30Z', 2)])
    await tap('Earlier months')

    expect(screen.getByRole('img', { name: /May 2025: 0, June 2025: 1/ })).toBeOnTheScreen()
  })

  test('explains a chart that has no scores to show', async () => {
    await openInsights([anEntry({ sky: null })])

    expect(screen.getByText(/None of your entries has a sky score/)).toBeOnTheScreen()
  })
})
