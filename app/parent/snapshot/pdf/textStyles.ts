import type { ColorName } from '../../../ui/theme';

export type FontWeight = 'semiBold' | 'extraBold';

/** Lengths are in points. */
export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: ColorName;
  /** For an English sentence, which may begin with a name in a right-to-left script. */
  isLeftToRight?: boolean;
}

export const STYLES = {
  eyebrow: { weight: 'extraBold', size: 11, lineHeight: 15, color: 'accent' },
  title: {
    weight: 'extraBold',
    size: 22,
    lineHeight: 27,
    color: 'textPrimary',
    isLeftToRight: true,
  },
  subtitle: { weight: 'semiBold', size: 10.5, lineHeight: 16, color: 'textSecondary' },
  figure: { weight: 'extraBold', size: 17, lineHeight: 22, color: 'textPrimary' },
  heading: { weight: 'extraBold', size: 12, lineHeight: 18, color: 'textPrimary' },
  body: { weight: 'semiBold', size: 9.5, lineHeight: 13, color: 'textPrimary' },
  bodyBold: { weight: 'extraBold', size: 9.5, lineHeight: 13, color: 'textPrimary' },
  bodyMuted: { weight: 'semiBold', size: 9.5, lineHeight: 13, color: 'textSecondary' },
  caption: { weight: 'semiBold', size: 8, lineHeight: 11, color: 'textSecondary' },
  captionBold: { weight: 'extraBold', size: 8, lineHeight: 11, color: 'textSecondary' },
  axis: { weight: 'semiBold', size: 7, lineHeight: 10, color: 'textSecondary' },
} as const satisfies Record<string, TextStyle>;
