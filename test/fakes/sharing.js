/** The share sheet. Jest draws nothing, so a test reads the card that `shareView` was given. */
export function fakeSharing() {
  return { shareView: jest.fn(async () => {}) }
}
