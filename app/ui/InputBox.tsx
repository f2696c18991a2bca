import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { FONTS, RADII, SPACING, useTheme } from './theme';
import { useIsLargeText } from './useIsLargeText';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconComponent;
  trailing?: ReactNode;
  /** Sets the text as a heading, for a title or a code. */
  isProminent?: boolean;
  hasError?: boolean;
}

/** The bordered input that TextField and SearchField share. */
export function InputBox({
  icon,
  trailing,
  isProminent = false,
  hasError = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = hasError ? colors.destructive : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
      {icon && !isLargeText && <Icon icon={icon} size={20} color="textSecondary" />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // iOS takes the cursor's color from selectionColor. Android would draw it opaque behind text.
        selectionColor={Platform.select({ ios: colors.accent })}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isProminent && styles.prominent,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 0,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prominent: { fontFamily: FONTS.extraBold, fontSize: 19 },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
