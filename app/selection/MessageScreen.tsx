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
  children: ReactNode;
}

/** A ChildScreen with a centered column. */
export function MessageScreen({ announcement, corner, children }: Props): ReactElement {
  const { margin } = useChildMetrics();
  useAnnouncement(announcement);
  return (
    <ChildScreen>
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
  corner: { position: 'absolute' },
});
