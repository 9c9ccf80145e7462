import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import sharp from 'sharp'

import { MOST_PHOTO_BYTES } from '../../utils/journal/entry.js'
import { anEntry } from '../fixtures/entries.js'
import { markedJpeg } from '../fixtures/jpeg.js'
import { openJournal } from '../support/journalClient.mjs'
import { startServer } from '../support/server.mjs'

const ID = anEntry().id

const image = (size) =>
  sharp({ create: { width: size, height: size, channels: 3, background: 'orange' } })
const largestJpeg = await image(3000).jpeg().toBuffer()
const NOT_PHOTOS = {
  text: Buffer.from('<script>alert(1)</script>'),
  'a PNG': await image(10).png().toBuffer(),
  'half a JPEG': largestJpeg.subarray(0, largestJpeg.length / 2),
  'a JPEG of too many pixels': await image(3001).jpeg().toBuffer(),
  'an empty body': Buffer.alloc(0),
  JSON: { photo: true },
}

const server = await startServer()
after(server.close)

let journal
beforeEach(async () => {
  journal = await openJournal(server)
  await journal.save(ID)
  await journal.upload(ID, markedJpeg('first'), { updatedAt: 10 })
})

test('a photo comes back byte for byte', async () => {
  await journal.upload(ID, largestJpeg, { updatedAt: 20 })
  const reply = await journal.get(`/journal/${ID}/photo`)

  assert.deepEqual(Buffer.from(await reply.arrayBuffer()), largestJpeg)
})

test('no cache on the way may keep a photo', async () => {
  const reply = await journal.get(`/journal/${ID}/photo`)

  assert.equal(reply.headers.get('cache-control'), 'no-store')
})

test('photos that arrive together leave the latest, and one file', async () => {
  await Promise.all(
    [30, 50, 20, 40].map((updatedAt) =>
      journal.upload(ID, markedJpeg(`at ${updatedAt}`), { updatedAt })
    )
  )

  assert.deepEqual([await journal.photoMark(ID), await journal.fileCount()], ['at 50', 1])
})

test('asking for a photo that has been replaced gets a 404, not the new one', async () => {
  assert.equal((await journal.get(`/journal/${ID}/photo?photoId=${randomUUID()}`)).status, 404)
})

for (const [kind, body] of Object.entries(NOT_PHOTOS)) {
  test(`${kind} is refused, and the photo stays as it was`, async () => {
    const { status } = await journal.upload(ID, body, { updatedAt: 20 })

    assert.deepEqual([status, await journal.photoMark(ID)], [415, 'first'])
  })
}

test('a photo over 25 MB gets a 413', async () => {
  const reply = await server.app.inject({
    method: 'PUT',
    url: `/journal/${ID}/photo?photoId=${ID}&updatedAt=20`,
    headers: { authorization: `Bearer ${journal.token}`, 'content-type': 'image/jpeg' },
    body: Buffer.alloc(MOST_PHOTO_BYTES + 1),
  })

  assert.equal(reply.statusCode, 413)
})

test('deleting an entry removes its file', async () => {
  await journal.remove(ID)

  assert.equal(await journal.fileCount(), 0)
})

test('a photo that arrives after the tombstone is not kept', async () => {
  await journal.remove(ID)
  await journal.upload(ID, markedJpeg('late'), { updatedAt: 20 })

  assert.equal(await journal.fileCount(), 0)
})

test('an id cannot lead out of the photo folder', async () => {
  assert.equal((await journal.remove('..%2F..')).status, 400)
})
