import type { Speech } from '../../../app/services/Speech';

export const browserSpeech: Speech = {
  async speakText(text) {
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
};
