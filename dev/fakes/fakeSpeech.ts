import type { Speech } from '../../app/services/Speech';

export interface FakeSpeech extends Speech {
  spokenTexts: string[];
  /** Makes speakText reject, as on a device with no voice. */
  removeVoice(): void;
}

/** output, if given, also speaks each text. */
export function createFakeSpeech(output?: Speech): FakeSpeech {
  const spokenTexts: string[] = [];
  let hasVoice = true;
  return {
    spokenTexts,
    async speakText(text) {
      if (!hasVoice) {
        throw new Error('The device has no text-to-speech voice');
      }
      spokenTexts.push(text);
      await output?.speakText(text);
    },
    removeVoice() {
      hasVoice = false;
    },
  };
}
