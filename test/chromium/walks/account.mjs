import assert from 'node:assert/strict'

import { eveningEntries, savedJournal } from '../support/journal.mjs'

const EMAIL = 'golden.hour.in.the.mountains@photographers.example.com'

const field = (page, name) => page.getByRole('textbox', { name })

async function askForCode({ page, api, t, tap, see }) {
  // Scenes share a database, and would soon use up this address's codes.
  await api.db.query('truncate sign_in_limits')
  await field(page, t('account.emailStep.label')).fill(EMAIL)
  await tap(t('account.emailStep.send'))
  await see(t('account.codeStep.title'))
}

async function enterCode({ page, api, t, see }) {
  await field(page, t('account.codeStep.label')).fill(api.mail.codeFor(EMAIL))
  await see(t('account.state.upToDate'))
}

async function shootRows({ page, t, shot }, name) {
  await page.getByText(t('settings.about.title')).scrollIntoViewIfNeeded()
  await shot(name)
}

export default [
  {
    name: 'signs in, gets the journal back on a new phone, and deletes the account',
    saved: savedJournal(eveningEntries(2)),
    async walk(scene) {
      const { page, t, tap, see, shot } = scene
      await tap(t('settings.title'))
      await shootRows(scene, 'signed-out')
      await tap(new RegExp(t('account.signInDetail')))
      await shot('email')
      await askForCode(scene)
      await shot('code')
      await enterCode(scene)
      await shootRows(scene, 'up-to-date')

      await page.evaluate(() => {
        const keys = Object.keys(localStorage).filter((key) =>
          /entry|photo|account|session/.test(key)
        )
        keys.forEach((key) => localStorage.removeItem(key))
      })
      await page.goto(new URL('/', page.url()).href)
      await tap(t('settings.title'))
      await tap(new RegExp(t('account.signInDetail')))
      await askForCode(scene)
      await enterCode(scene)
      assert.equal((await page.evaluate(() => window.rimlightServices.photos.list())).length, 2)

      page.once('dialog', (dialog) => dialog.accept())
      await tap(t('account.deletion.label'))
      await see(t('account.deletion.done'))
    },
  },
  {
    name: 'meets a bad address, a wrong code, no connection and an ended session',
    async walk(scene) {
      const { page, api, t, tap, see, shot } = scene
      await tap(t('settings.title'))
      await tap(new RegExp(t('account.signInDetail')))
      await field(page, t('account.emailStep.label')).fill('sunset@example')
      await tap(t('account.emailStep.send'))
      await see(t('account.problem.badEmail'))
      await shot('bad-address')

      await askForCode(scene)
      const wrongCode = api.mail.codeFor(EMAIL) === '123456' ? '654321' : '123456'
      await field(page, t('account.codeStep.label')).fill(wrongCode)
      await see(t('account.problem.unauthorised'))
      await shot('wrong-code')
      await enterCode(scene)

      await page.route(`${api.url}/journal*`, (route) => route.abort())
      await tap(new RegExp(t('account.state.upToDate')))
      page.once('dialog', (dialog) => dialog.accept())
      await tap(t('account.deletion.label'))
      await see(t('account.problem.offline'))
      await shootRows(scene, 'offline')

      await api.db.query('truncate sessions')
      await page.unrouteAll()
      await page.goto(new URL('/', page.url()).href)
      await tap(t('settings.title'))
      await see(t('account.signInAgain'))
      await shootRows(scene, 'session-ended')
    },
  },
]
