/** The app's colors, for the pages and the sign-in email. */
export const LIGHT_COLORS = {
  background: '#F8F4EC',
  surface: '#FFFFFF',
  border: '#E8E1D4',
  textPrimary: '#2B2F2C',
  textSecondary: '#625F57',
  accent: '#35695A',
  onAccent: '#FFFFFF',
  accentContainer: '#E1EEE7',
  noticeContainer: '#FBEFD6',
  onNotice: '#6B4E16',
  plateRim: '#CEE4D8',
  plateEdge: '#A3C7B4',
  plateWell: '#F3F9F5',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#1B1F1D',
  surface: '#272C29',
  border: '#39403C',
  textPrimary: '#F1EEE7',
  textSecondary: '#B5B2A8',
  accent: '#93CBB5',
  onAccent: '#14261F',
  accentContainer: '#2C4038',
  noticeContainer: '#40382A',
  onNotice: '#F0D79F',
  plateRim: '#456356',
  plateEdge: '#2C4239',
  plateWell: '#25322C',
};
