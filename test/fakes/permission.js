/** A service's permission, not yet asked for. `answer` is what the user will say. */
export function fakePermission(answer) {
  return {
    permission: 'undetermined',
    async isAllowed() {
      return this.permission === 'granted'
    },
    async requestPermission() {
      if (this.permission === 'undetermined') this.permission = answer
    },
  }
}
