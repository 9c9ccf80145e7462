// Logs hold no coordinates and no email addresses. Those travel in URLs, and come back in the error
// messages of PostgreSQL and mail servers, so neither a URL nor an error's message is written.

function describeError(error) {
  return {
    type: error.name,
    code: error.code ?? error.cause?.code,
    stack: error.stack?.match(/^ {4}at .*$/gm)?.map((frame) => frame.trim()),
  }
}

export const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: describeError,
}
