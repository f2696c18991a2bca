import type { TileColor } from '@child-meal-menu/contracts/food';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F8F4EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE9DC',
  border: '#E8E1D4',
  outline: '#8C877B',
  textPrimary: '#2B2F2C',
  textSecondary: '#625F57',
  accent: '#35695A',
  onAccent: '#FFFFFF',
  accentContainer: '#E1EEE7',
  noticeContainer: '#FBEFD6',
  onNotice: '#6B4E16',
  destructive: '#9A3F32',
  destructiveContainer: '#F8E6E1',
  chartBar: '#5E9582',
  scrim: '#1B1F1D73',
  plateRim: '#CEE4D8',
  plateRimShade: '#BBD9C9',
  plateEdge: '#A3C7B4',
  plateWell: '#F3F9F5',
};

export type ColorName = keyof typeof LIGHT_COLORS;

interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tileColors: Record<TileColor, string>;
  /** The boxShadow of a surface that lies on the background. */
  shadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tileColors: {
    cream: '#FBEFDC',
    mint: '#E3F1E7',
    sky: '#E3EDF9',
    rose: '#F9E6EA',
    lilac: '#ECE7F8',
  },
  shadow: '0 2px 10px rgba(90, 70, 30, 0.07)',
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#1B1F1D',
    surface: '#272C29',
    surfaceMuted: '#141716',
    border: '#39403C',
    outline: '#8E8C83',
    textPrimary: '#F1EEE7',
    textSecondary: '#B5B2A8',
    accent: '#93CBB5',
    onAccent: '#14261F',
    accentContainer: '#2C4038',
    noticeContainer: '#40382A',
    onNotice: '#F0D79F',
    destructive: '#F0A79B',
    destructiveContainer: '#43302D',
    chartBar: '#93CBB5',
    scrim: '#000000A6',
    plateRim: '#456356',
    plateRimShade: '#3B564B',
    plateEdge: '#2C4239',
    plateWell: '#25322C',
  },
  tileColors: {
    cream: '#40382A',
    mint: '#2B3D33',
    sky: '#2B3745',
    rose: '#433035',
    lilac: '#373348',
  },
  shadow: '0 2px 10px rgba(0, 0, 0, 0.16)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const RADII = { control: 16, card: 24, tabletTile: 32, pill: 999 } as const;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const FADE_DURATION_MS = 200;

/** Each family is both the file name (Android) and the PostScript name (iOS). Set no fontWeight. */
export const FONTS = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
} as const;

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Only App calls this, so that every component changes its theme in the same render. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
