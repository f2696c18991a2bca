import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  align?: 'center';
}

/** The top of a sign-in screen. It shrinks while the keyboard is open, so that the form stays visible. */
export function Introduction({ illustration, title, message, align }: Props): ReactElement {
  const isKeyboardOpen = useIsKeyboardOpen();
  const hasIllustration = !useIsLargeText() && !isKeyboardOpen;
  return (
    <View style={styles.container}>
      {hasIllustration && <View style={styles.illustration}>{illustration}</View>}
      <Text role="heading" variant={isKeyboardOpen ? 'heading' : 'title'} align={align}>
        {title}
      </Text>
      <Text variant={isKeyboardOpen ? 'caption' : 'body'} color="textSecondary" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  illustration: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.screen },
});
