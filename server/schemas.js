export const latitude = { type: 'number', minimum: -90, maximum: 90 }
export const longitude = { type: 'number', minimum: -180, maximum: 180 }
export const instant = { type: 'string', format: 'date-time' }
export const text = { type: 'string' }
// Stricter than the 'uuid' format, so that an id has one spelling as a file's name.
export const uuid = { type: 'string', pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }

export const nullable = (schema) => ({ ...schema, nullable: true })
export const listOf = (items) => ({ type: 'array', items })

/** An object schema whose properties are all required, except those that have a default. */
export function object(properties) {
  const required = Object.keys(properties).filter((name) => !('default' in properties[name]))
  return { type: 'object', properties, required }
}

export const emptyReply = (description) => ({ description, type: 'null' })
export const errorReply = (description) => ({ description, ...object({ message: text }) })
