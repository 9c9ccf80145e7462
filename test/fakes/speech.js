/** Keeps talking until it is stopped. `said` lists each text with its language. */
export function fakeSpeech() {
  const said = []
  let finish = () => {}

  return {
    said,
    say(text, language) {
      finish()
      said.push({ text, language })
      return new Promise((resolve) => (finish = resolve))
    },
    stop: async () => finish(),
  }
}
