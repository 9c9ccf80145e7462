export const latitude = { type: 'number', minimum: -90, maximum: 90 }
export const longitude = { type: 'number', minimum: -180, maximum: 180 }
export const instant = { type: 'string', format: 'date-time' }
export const text = { type: 'string' }

export const nullable = (schema) => ({ ...schema, nullable: true })
export const listOf = (items) => ({ type: 'array', items })

/** An object schema whose properties are all required, except those that have a default. */
export function object(properties) {
  const required = Object.keys(properties).filter((name) => !('default' in properties[name]))
  return { type: 'object', properties, required }
}

export const emptyReply = (description) => ({ description, type: 'null' })
export const errorReply = (description) => ({ description, ...object({ message: text }) })
