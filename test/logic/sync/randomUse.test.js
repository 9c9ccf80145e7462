/** @jest-environment ./test/support/serverEnvironment.mjs */

import * as fc from 'fast-check'

import { createAccountApi } from '../../../services/accountApi'
import BackendError from '../../../utils/account/BackendError'
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../utils/time/units'
import { anEntry } from '../../fixtures/entries'
import { syncPhone } from '../../support/syncPhone'

const USER_ACTIONS = ['add', 'edit', 'edit', 'replace', 'replace', 'delete']
// What happens to one request. A user's action happens while it is on its way.
const FATES = [
  'fine',
  'fine',
  'fine',
  'dropped',
  'replyLost',
  'timedOut',
  'killed',
  'edit',
  'delete',
]

const steps = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    action: fc.oneof(fc.constantFrom(...USER_ACTIONS), fc.constant('sync')),
    pick: fc.nat(3),
    clockJumpMs: fc.constantFrom(0, SECOND_MS, HOUR_MS, -DAY_MS),
    fates: fc.array(fc.constantFrom(...FATES), { maxLength: 4 }),
  }),
  { minLength: 25, maxLength: 40 }
)

/** Two phones of one account, and a record of all that their user did. */
function createStory(backend) {
  const phones = [syncPhone(backend), syncPhone(backend)]
  const versions = []
  const deletedIds = new Set()
  const replacedPhotos = new Set()
  let actionCount = 0

  async function act(phone, action, pick) {
    const word = `${action} ${++actionCount}`
    const shown = phone.journal.shown()
    const id = action === 'add' ? anEntry({}, actionCount).id : shown[pick % shown.length]?.id
    if (!id) return
    if (action === 'delete') {
      deletedIds.add(id)
      return phone.remove(id)
    }

    if (action === 'replace') replacedPhotos.add(phone.photoOf(id))
    if (action === 'add') await phone.add({ id, note: word, photo: word })
    else await phone.edit(id, { note: word, photo: action === 'replace' && word })
    versions.push(phone.journal.get(id))
  }

  async function syncWithFates(phone, { fates, pick }) {
    // The first pull goes through, or too few syncs would get as far as sending.
    const waiting = ['fine', ...fates]
    const withFate =
      (call) =>
      async (...values) => {
        const fate = waiting.shift()
        if (fate === 'dropped' || phone.storage.isFull) throw new BackendError('offline')
        const reply = await call(...values)
        if (fate === 'replyLost') throw new BackendError('offline')
        if (fate === 'timedOut') throw new BackendError('failed')
        // A killed app saves nothing more.
        if (fate === 'killed') phone.storage.isFull = true
        if (USER_ACTIONS.includes(fate) && !phone.storage.isFull) await act(phone, fate, pick)
        return reply
      }
    phone.backend = Object.fromEntries(
      Object.entries(backend).map(([name, call]) => [name, withFate(call)])
    )

    await phone.sync().catch((error) => expect(error.message).toMatch(/offline|failed|full/))
    phone.backend = backend
    phone.storage.isFull = false
    await phone.restart()
  }

  async function play(step) {
    const phone = phones[step.phoneIndex]
    phone.time += step.clockJumpMs
    await (step.action === 'sync' ? syncWithFates(phone, step) : act(phone, step.action, step.pick))
  }

  return { phones, versions, deletedIds, replacedPhotos, play }
}

function contentOf(phone) {
  return phone.journal.shown().map(({ id, note, updatedAt, syncState }) => ({
    id,
    note,
    updatedAt,
    syncState,
    photo: phone.photoOf(id),
  }))
}

function expectNothingLostOrBack({ phones, versions, deletedIds, replacedPhotos }) {
  const content = contentOf(phones[0])
  const keptIds = versions.map(({ id }) => id).filter((id) => !deletedIds.has(id))
  expect(new Set(content.map(({ id }) => id))).toEqual(new Set(keptIds))

  for (const { id, note, updatedAt, syncState, photo } of content) {
    const history = versions.filter((version) => version.id === id)
    expect(updatedAt).toBe(Math.max(...history.map((version) => version.updatedAt)))
    expect(history).toContainEqual(expect.objectContaining({ note, updatedAt }))
    expect([null, ...replacedPhotos]).not.toContain(photo)
    expect(syncState).toBe('synced')
  }
}

let server
beforeAll(async () => {
  server = await startServer({ requestsPerMinute: Number.MAX_SAFE_INTEGER })
})
afterAll(() => server.close())

test('two phones end the same, with nothing lost or back, whatever goes wrong', async () => {
  const { token } = await server.signIn('random@example.com')
  const backend = createAccountApi(server.url).withToken(token)
  const opening = ['add', 'add', 'add', 'sync'].map((action) => ({ action, phoneIndex: 0 }))
  const settling = [0, 1, 0].map((phoneIndex) => ({ action: 'sync', phoneIndex }))

  const endsWell = fc.asyncProperty(steps, async (randomSteps) => {
    await server.db.query('delete from entries')
    const story = createStory(backend)
    for (const step of [...opening, ...randomSteps, ...settling]) {
      await story.play({ clockJumpMs: HOUR_MS, fates: [], ...step })
    }

    expect(contentOf(story.phones[1])).toEqual(contentOf(story.phones[0]))
    expectNothingLostOrBack(story)
  })
  await fc.assert(endsWell, { numRuns: 15, endOnFailure: true })
})
