export interface Speech {
  /** Interrupts any current speech. Rejects if the device has no voice. */
  speakText(text: string): Promise<void>;
}
