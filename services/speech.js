import * as Speech from 'expo-speech'

export const speech = {
  /** Cuts off whatever is being said. Resolves once this text has ended or was cut off itself. */
  async say(text, language) {
    await Speech.stop()
    return new Promise((resolve) => {
      Speech.speak(text, {
        language,
        // With its own audio session, iOS speaks even when the ring switch is on silent.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: resolve,
      })
    })
  },

  stop: () => Speech.stop(),
}
