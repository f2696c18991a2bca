import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { BannerOutlet } from './BannerOutlet';
import { BannerContext, type Banner } from './useBanner';

const BANNER_DURATION_MS = 4000;
const UNDO_BANNER_DURATION_MS = 8000;

export function BannerHost({ children }: { children: ReactNode }): ReactElement {
  const [banner, setBanner] = useState<Banner | null>(null);

  // Toast.show uses the outlet that mounted last. By the time this effect runs, a sheet that
  // closed in the same press has removed its outlet, so the banner outlives that sheet.
  useEffect(() => {
    if (banner) {
      const visibilityTime = banner.onUndo ? UNDO_BANNER_DURATION_MS : BANNER_DURATION_MS;
      Toast.show({ props: banner, visibilityTime });
      AccessibilityInfo.announceForAccessibility(banner.message);
    }
  }, [banner]);

  return (
    <BannerContext value={setBanner}>
      {children}
      <BannerOutlet />
    </BannerContext>
  );
}
