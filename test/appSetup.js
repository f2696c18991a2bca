// Jest has no layout engine. These are the setups that each library documents for it.
require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for a real server and database, which can exceed the default of 1 s under load.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
