import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/useAction';

const PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function LegalLinks(): ReactElement {
  const { links, transport } = useServices();
  const openPage = useAction(
    (path: string) => links.openUrl(transport.serverUrl + path),
    'Couldn’t open the page.',
  );
  return (
    <View style={styles.row}>
      {PAGES.map(({ label, path }) => (
        <Touchable key={path} role="link" onPress={() => openPage.run(path)} style={styles.link}>
          <Text variant="tileLabel" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginVertical: -SPACING.md },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  label: { textDecorationLine: 'underline' },
});
