/** A refusal whose message is meant for the caller. */
export class HttpError extends Error {
  constructor(statusCode, message) {
    super(message)
    this.statusCode = statusCode
  }
}

export function replyToError(error, request, reply) {
  if (error instanceof HttpError || error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message })
  }
  request.log.error({ err: error }, 'A request failed')
  return reply.code(500).send({ message: 'Something went wrong. Try again shortly.' })
}

// Fastify's own handler would log the whole URL.
export function replyToUnknownRoute(request, reply) {
  return reply.code(404).send({ message: 'There is no such route.' })
}
