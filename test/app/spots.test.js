import { NavigationContainer } from '@react-navigation/native'
import { fireEvent, renderHook, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'

import useSaveSpot from '../../hooks/useSaveSpot'
import i18n from '../../localization/i18n'
import { usePlaces } from '../../stores/places'
import { useRules } from '../../stores/rules'
import { useToast } from '../../stores/toast'
import { SECOND_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { fakeDialogs } from '../fakes/phone'
import { WESTERN_RIDGE } from '../fixtures/horizons'
import { INNSBRUCK } from '../fixtures/places'
import { ruleWith } from '../fixtures/rules'
import { HIDDEN_68 } from '../fixtures/skies'
import { FIVE_SPOTS, manySpots } from '../fixtures/spots'
import { openApp, passTime, reopenApp, tap } from '../support/app'

const [SEEGRUBE, RIVER_BANK, EIBSEE, CABO_DA_ROCA] = FIVE_SPOTS

async function openSpots(spots, options) {
  const services = await openApp({ at: '2027-09-23T12:00Z', here: INNSBRUCK, spots, ...options })
  await tap('Spots')
  return services
}

async function edit(name) {
  await tap('Edit Spots')
  await tap(`Edit ${name}`)
}

async function remove(name) {
  await tap('Edit Spots')
  await tap(`Delete ${name}`)
}

const card = (name) => screen.queryByRole('button', { name })
const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const enabledRules = () => useRules.getState().rules.filter((rule) => rule.enabled)

describe("a Spot's row", () => {
  test('shows its score, distance, note, sunset and visible time', async () => {
    await openSpots([SEEGRUBE], { api: fakeApi({ terrain: WESTERN_RIDGE }) })

    expect(card('Seegrube')).toHaveTextContent(/80.*5 km · Last cable car.*19:11Visible 18:15/)
  })

  test('is on its own clock when it is abroad', async () => {
    await openSpots([SEEGRUBE])

    expect(card('Seegrube')).toHaveTextContent(/19:11UTC\+2/)
  })

  test('is marked when it is the best nearby', async () => {
    await openSpots([CABO_DA_ROCA, EIBSEE])

    expect(card('Best nearby tonight')).toHaveTextContent(/Eibsee/)
  })

  test('marks a hidden sky', async () => {
    await openSpots([EIBSEE], { api: fakeApi({ sky: HIDDEN_68 }) })

    expect(screen.getByLabelText('Sky score 68, Good, Low cloud')).toBeOnTheScreen()
  })

  test('says how old its score is when the backend is gone', async () => {
    const services = await openSpots([EIBSEE])
    services.api.isOnline = false
    await reopenApp(services, { at: '2027-09-23T12:30Z' })
    await tap('Spots')

    expect(card('Eibsee')).toHaveTextContent(/as of 14:00/)
  })

  test('shows a name that looks like markup as text', async () => {
    const name = `</script><b>"' {{count}} $t(tabs.map)`
    await openSpots([{ ...EIBSEE, name }])
    await remove(name)

    expect(screen.getByText(`${name} is deleted.`)).toBeOnTheScreen()
  })

  test('deletes it when swiped away', async () => {
    await openSpots([EIBSEE])
    fireEvent(card('Eibsee'), 'swipeableOpen')
    await passTime()

    expect(usePlaces.getState().spots).toEqual([])
  })

  test('opens it on Today', async () => {
    await openSpots([EIBSEE])
    await tap('Eibsee')

    expect(card('Eibsee. Change place')).toBeOnTheScreen()
  })
})

test('the chosen order outlasts a restart', async () => {
  const services = await openSpots([SEEGRUBE, EIBSEE])
  await tap('Name')
  await reopenApp(services)
  await tap('Spots')

  expect(screen.getAllByText(/Seegrube|Eibsee/)[0]).toHaveTextContent('Eibsee')
})

test('scores that could not be loaded can be asked for again', async () => {
  const { api } = await openSpots([EIBSEE], { api: fakeApi({ isOnline: false }) })
  api.isOnline = true
  await tap('Try again')

  expect(card('Eibsee')).toHaveTextContent(/80.*Eibsee/)
})

test('a place searched from Spots opens on Today', async () => {
  await openSpots([])
  await tap('Search a place')
  fireEvent.changeText(screen.getByRole('searchbox'), 'tok')
  await passTime(SECOND_MS)
  await tap('Tokyo')

  expect(card('Tokyo. Change place')).toBeOnTheScreen()
})

describe('deleting a Spot', () => {
  const ITS_RULE = ruleWith({ id: 'on', placeId: EIBSEE.id })
  const ITS_RESTING_RULE = ruleWith({ id: 'off', placeId: EIBSEE.id, enabled: false })
  const HERE_RULE = ruleWith({ id: 'here' })

  beforeEach(async () => {
    useRules.setState({ rules: [ITS_RULE, ITS_RESTING_RULE, HERE_RULE] })
    await openSpots([EIBSEE, SEEGRUBE])
    await remove('Eibsee')
  })

  test('turns off its own alerts and no others', () => {
    expect(enabledRules()).toMatchObject([{ id: 'here' }])
  })

  test('says that its alert is off', () => {
    expect(screen.getByText('Eibsee is deleted, and its alert is off.')).toBeOnTheScreen()
  })

  test('is undone with its alerts as they were', async () => {
    await tap('Undo')

    expect(usePlaces.getState().spots).toEqual([EIBSEE, SEEGRUBE])
    expect(enabledRules()).toMatchObject([{ id: 'on' }, { id: 'here' }])
  })
})

describe('the sheet', () => {
  test('changes a name and a note', async () => {
    await openSpots([EIBSEE])
    await edit('Eibsee')
    fill('Name', 'Frillensee')
    fill('Note', 'Bring waders')
    await tap('Save')
    await tap('Done')

    expect(card('Frillensee')).toHaveTextContent(/Bring waders/)
  })

  test('gives a moved Spot the zone, horizon and forecast of its new position', async () => {
    const { api } = await openSpots([EIBSEE])
    Object.assign(api, { sky: HIDDEN_68, terrain: WESTERN_RIDGE })
    await edit('Eibsee')
    fill('Latitude', '−33.87 151.21')
    await tap('Save')
    await tap('Done')

    expect(card('Eibsee')).toHaveTextContent(/^68.*Visible.*UTC\+10$/)
  })

  test('makes a Spot from coordinates with decimal commas', async () => {
    await openSpots([])
    await tap('New Spot')
    fill('Name', 'Museum Island')
    fill('Latitude', '52,52')
    fill('Longitude', '13,405')
    await tap('Save')

    expect(usePlaces.getState().spots).toMatchObject([
      { name: 'Museum Island', lat: 52.52, lon: 13.405, timezone: 'Europe/Berlin' },
    ])
  })

  test('refuses a latitude of 91 and names the range', async () => {
    await openSpots([EIBSEE])
    await edit('Eibsee')
    fill('Latitude', '91')
    await tap('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Latitude must be between −90 and 90.')
    expect(usePlaces.getState().spots).toEqual([EIBSEE])
  })

  test('keeps what was typed unless the user agrees to discard it', async () => {
    await openSpots([EIBSEE], { dialogs: fakeDialogs({ agrees: false }) })
    await edit('Eibsee')
    fill('Note', 'Bring waders')
    await tap('Close')

    expect(screen.getByDisplayValue('Bring waders')).toBeOnTheScreen()
  })

  test('opens for a fourth Spot once premium is bought', async () => {
    await openSpots([SEEGRUBE, RIVER_BANK, EIBSEE])
    await tap('New Spot')
    await tap('Unlock Premium')

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen()
  })
})

test('Spots beyond the free three stay when premium has lapsed', async () => {
  await openSpots(FIVE_SPOTS)
  await tap('Uttakleiv')

  expect(card('Uttakleiv. Change place')).toBeOnTheScreen()
})

// The whole app would first write the widgets' files for all 200.
test('a 201st Spot is refused, with the limit named', () => {
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>{children}</NavigationContainer>
    </I18nextProvider>
  )
  usePlaces.setState({ spots: manySpots(200) })
  const { result } = renderHook(() => useSaveSpot(INNSBRUCK), { wrapper })
  result.current.save()

  expect(useToast.getState().toast.message).toMatch('You have 200 Spots')
})
