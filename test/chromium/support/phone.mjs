import { asHere } from '../../fixtures/places.js'

export const VIEWPORTS = {
  large: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
}

/** What a scene may set. `saved` holds further storage keys and their values. */
export const SETTING = {
  at: '2027-09-23T17:49:00+02:00',
  timezone: 'Europe/Vienna',
  path: '/',
  isNew: false,
  isPremium: false,
  position: null,
  here: null,
  spots: [],
  saved: {},
}

const LOCALES = { en: 'en-GB', fr: 'fr-FR', es: 'es-ES' }
const STEP_TIMEOUT_MS = 60000
// Chromium logs this for every 404 that means "no data here", and for scenes that go offline.
const FAILED_REQUEST = /^Failed to load resource|^WebSocket connection to/

function savedState({ isNew, isPremium, here, spots, saved }) {
  const owned = { premium: true, productId: 'premium.lifetime', expiresAt: null }
  return {
    'rimlight.settings': { version: 1, state: { isOnboarded: !isNew } },
    'rimlight.places': { version: 1, state: { here: here && asHere(here), spots } },
    ...(isPremium && { 'rimlight.entitlement': { version: 1, state: owned }, 'dev.owned': owned }),
    ...saved,
  }
}

function beforeLoad({ apiUrl, state }) {
  window.rimlightPreview = { apiUrl, hasPanel: false }
  if (window !== window.top || localStorage.length > 0) return
  for (const [key, value] of Object.entries(state)) localStorage.setItem(key, JSON.stringify(value))
}

/** A blank page that has a phone's size, notch, clock, zone, position and saved data. */
export async function openPhone(browser, { viewport, language, apiUrl, ...setting }) {
  const { position } = setting
  const context = await browser.newContext({
    viewport: { width: viewport.width, height: viewport.height },
    deviceScaleFactor: 2,
    locale: LOCALES[language],
    timezoneId: setting.timezone,
    ...(position && {
      geolocation: { latitude: position.lat, longitude: position.lon },
      permissions: ['geolocation'],
    }),
  })
  context.setDefaultTimeout(STEP_TIMEOUT_MS)
  await context.clock.install({ time: new Date(setting.at) })
  await context.addInitScript(beforeLoad, { apiUrl, state: savedState(setting) })
  // Metro would reload the page under a running scene whenever a file is saved.
  await context.routeWebSocket(/\/(hot|message)$/, () => {})

  const page = await context.newPage()
  const devtools = await context.newCDPSession(page)
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: viewport.insets })

  const errors = []
  page.on('pageerror', (error) => errors.push(error.stack))
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
      errors.push(message.text())
  })
  return { page, errors }
}
