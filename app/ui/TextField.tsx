import { countCodePoints } from '@child-meal-menu/contracts/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';
import { SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  value: string;
  /** Keeps label as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shows a count of code points out of this limit. Longer text is kept, for the schema to report. */
  counterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  counterLimit,
  ...inputProps
}: Props): ReactElement {
  useAnnouncement(error);
  const length = countCodePoints(inputProps.value);
  const hasCounter = counterLimit !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
      {(Boolean(error) || hasCounter) && (
        <View style={styles.footer}>
          {error ? (
            <Text role="alert" variant="tileLabel" color="destructive">
              {error}
            </Text>
          ) : null}
          {hasCounter && (
            <Text
              variant="caption"
              color={length > counterLimit ? 'destructive' : 'textSecondary'}
              style={styles.counter}
            >
              {`${length}/${counterLimit}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  footer: { flexDirection: 'row', gap: SPACING.md },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});
