const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** A browser has no native animation module, and react-native-web animates in JavaScript instead. */
export function suppressNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) logWarning(...values);
  };
}
