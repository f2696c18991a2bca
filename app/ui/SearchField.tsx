import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  /** The accessible name, and the placeholder unless large text would clip it. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={isLargeText ? 'Search' : label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
