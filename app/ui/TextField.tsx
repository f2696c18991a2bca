import { countCodePoints } from '@child-meal-menu/contracts/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';
import { SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';

const COUNTER_THRESHOLD_RATIO = 0.8;

interface Props extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  value: string;
  /** Keeps label as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Near this many code points, the label shows a count. Longer text is kept, for the schema. */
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
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.header}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          {counterLimit !== undefined && length >= counterLimit * COUNTER_THRESHOLD_RATIO && (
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
      <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
      {error ? (
        <Text role="alert" variant="tileLabel" color="destructive">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});
