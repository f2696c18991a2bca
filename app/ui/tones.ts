export const TONE_COLORS = {
  accent: { fill: 'accentContainer', content: 'accent' },
  notice: { fill: 'noticeContainer', content: 'onNotice' },
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
