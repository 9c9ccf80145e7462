import * as Speech from 'expo-speech'

import { speech } from '../../../services/speech'

jest.mock('expo-speech')

test.each(['onDone', 'onStopped', 'onError'])(
  'speaking is over when the system reports %s',
  async (ending) => {
    Speech.speak.mockImplementation((text, options) => options[ending]())

    await expect(speech.say('Bonsoir', 'fr')).resolves.toBeUndefined()
  }
)
