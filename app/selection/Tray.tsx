import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../ui/theme';

/** The divided plate as a container, with one Well for each thing on it. */
export function Tray({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const boxShadow = `0 4px 0 ${colors.plateEdge}`;
  return <View {...viewProps} style={[{ backgroundColor: colors.plateRim, boxShadow }, style]} />;
}

export function Well({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.well, { backgroundColor: colors.plateWell }, style]} />
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: 'inset 0 3px 6px rgba(20, 60, 40, 0.12)',
  },
});
