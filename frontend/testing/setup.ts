import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The first render of a test file loads React Native's modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  useCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

jest.mock('expo-router', () => require('./stubRouter'));

jest.mock('react-native-modal', () => require('./StubModal').StubModal);
