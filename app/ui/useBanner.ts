import { createContext } from 'react';
import { useRequiredContext } from '../services/useRequiredContext';

export interface Banner {
  message: string;
  /** Adds an Undo button, and keeps the banner up for longer. */
  onUndo?: () => void;
}

type ShowBanner = (banner: Banner) => void;

export const BannerContext = createContext<ShowBanner | null>(null);

/** Returns a stable function that shows a brief banner, replacing any current one. */
export function useBanner(): ShowBanner {
  return useRequiredContext(BannerContext, 'BannerContext');
}
