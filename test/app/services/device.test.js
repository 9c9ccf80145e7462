import { getCalendars, getLocales } from 'expo-localization'

import { device } from '../../../services/device'

jest.mock('expo-localization')

function readPhone(locales, calendar = {}) {
  getLocales.mockReturnValue(locales)
  getCalendars.mockReturnValue([calendar])
  return device.read()
}

test("an American phone's settings are followed", () => {
  const calendar = { timeZone: 'America/Denver', uses24hourClock: false, firstWeekday: 1 }

  expect(readPhone([{ languageCode: 'en', measurementSystem: 'us' }], calendar)).toEqual({
    timezone: 'America/Denver',
    language: 'en',
    clock24: false,
    units: 'imperial',
    firstWeekday: 7,
  })
})

test("the language is the first of the phone's that Rimlight speaks", () => {
  expect(readPhone([{ languageCode: 'ca' }, { languageCode: 'es' }]).language).toBe('es')
})

test('a phone with none of them gets English', () => {
  expect(readPhone([{ languageCode: 'de' }]).language).toBe('en')
})
