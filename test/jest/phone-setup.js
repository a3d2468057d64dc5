require('react-native-reanimated').setUpTests();

// The default of 1 s is too short for the first render of a screen on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// jest-expo's mock of randomUUID returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// jest-expo mocks the iOS module on both platforms, and it has no performHapticsAsync.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

// Fonts count as loaded from the first render. Otherwise every icon sets its state outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// This is the measuring half of FlashList's own jestSetup, whose other half makes `FlashList` undefined in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

// FlashList records its load in state one frame after layout, which is outside act(). The app does not use `onLoad`.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad'),
  useOnListLoad: () => ({ isLoaded: true }),
}));
