import {
  HIGHEST_RATING,
  LOWEST_RATING,
  MOST_NOTE_CHARACTERS,
  MOST_PHOTO_MEGABYTES,
} from '@rimlight/utils/journal/entry.js'
import { HIDDEN_CAUSES } from '@rimlight/utils/sky/verdict.js'

import {
  emptyReply,
  errorReply,
  latitude,
  listOf,
  longitude,
  nullable,
  object,
  uuid,
} from '../schemas.js'

const flag = { type: 'boolean' }
const shortText = { type: 'string', maxLength: 200 }
const epochMs = {
  type: 'integer',
  minimum: Date.parse('1800-01-01'),
  maximum: Date.parse('9999-01-01'),
}

// Fastify drops what such a schema does not list, so nothing else is stored.
const only = (properties) => ({ ...object(properties), additionalProperties: false })

const sky = only({
  score: { type: 'integer', minimum: 0, maximum: 100 },
  hidden: nullable({ type: 'string', enum: [...HIDDEN_CAUSES, null] }),
})

const FIELDS = {
  takenAt: epochMs,
  place: only({ name: nullable(shortText), lat: latitude, lon: longitude, timezone: shortText }),
  placeId: nullable(shortText),
  rating: { type: 'integer', minimum: LOWEST_RATING, maximum: HIGHEST_RATING },
  note: { type: 'string', maxLength: MOST_NOTE_CHARACTERS },
  sky: nullable(sky),
  needsLookup: flag,
  updatedAt: epochMs,
}

const listedEntry = {
  ...object({
    id: uuid,
    deleted: flag,
    ...FIELDS,
    photo: nullable(object({ id: uuid, updatedAt: epochMs })),
  }),
  // A tombstone has nothing more.
  required: ['id', 'deleted'],
}

const params = object({ id: uuid })

export const pullSchema = {
  summary: 'A page of the entries that changed after the cursor `since`',
  querystring: { type: 'object', properties: { since: uuid } },
  response: {
    200: object({
      entries: listOf(listedEntry),
      cursor: nullable(uuid),
      hasMore: flag,
      isFromStart: flag,
    }),
  },
}

export const saveSchema = {
  summary: "Sends an entry's fields",
  params,
  body: only(FIELDS),
  response: { 204: emptyReply('Received. The next pull lists the version that won.') },
}

export const deleteSchema = {
  summary: 'Deletes an entry and its photo for good',
  params,
  response: { 204: emptyReply('Deleted') },
}

export const uploadSchema = {
  summary: "Uploads an entry's photo, as an image/jpeg body",
  params,
  querystring: object({ photoId: uuid, updatedAt: epochMs }),
  response: {
    204: emptyReply('Received. The next pull lists the photo that won.'),
    404: errorReply("The entry's fields have not been sent"),
    413: errorReply(`The photo is over ${MOST_PHOTO_MEGABYTES} MB`),
    415: errorReply('The body is not a whole JPEG of the allowed size'),
  },
}

export const downloadSchema = {
  summary: "An entry's photo",
  params,
  querystring: { type: 'object', properties: { photoId: uuid } },
  response: {
    200: { content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } },
    404: errorReply('The entry has no photo, or another than `photoId`'),
  },
}
