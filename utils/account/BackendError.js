/**
 * A call about the account or its journal that did not work. The `reason` is one of
 *
 *   offline       nothing came back, or the call was called off
 *   unauthorised  the token or the code is not valid
 *   tooMany       a rate limit
 *   tooLarge      a size limit
 *   failed        any other refusal, a time-out, or a reply that makes no sense
 */
export default class BackendError extends Error {
  constructor(reason, options) {
    super(`The backend call did not work: ${reason}`, options)
    this.reason = reason
  }
}
