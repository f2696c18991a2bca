import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ChildScreen } from './ChildScreen';
import { useChildMetrics } from './useChildMetrics';

interface Props {
  /** What a screen reader says when the screen appears. */
  announcement: string;
  /** Floats in the top right corner, so that it comes and goes without moving children. */
  corner?: ReactNode;
  /** The parent's way out on a phone, at the same position as on the menu. */
  exitControl?: ReactNode;
  children: ReactNode;
}

/** A ChildScreen with a centered column. */
export function MessageScreen({
  announcement,
  corner,
  exitControl,
  children,
}: Props): ReactElement {
  const { margin, button } = useChildMetrics();
  useAnnouncement(announcement);
  return (
    <ChildScreen>
      {exitControl && (
        <View style={[styles.exit, { height: button.height, marginTop: margin }]}>
          {exitControl}
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { gap: margin * 1.25, padding: margin }]}
      >
        {children}
      </ScrollView>
      <View style={[styles.corner, { top: margin, right: margin }]}>{corner}</View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  exit: { alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute' },
});
