import Synthesizer from '@mhpdev/react-native-speech';
import type { Speech } from '../services/Speech';

export const speech: Speech = {
  // speak appends to a queue. Both calls reject on an Android device with no speech engine.
  async speakText(text) {
    await Synthesizer.stop();
    await Synthesizer.speak(text);
  },
};
