jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// A host element keeps its props, so that tests can read its source and fire its events.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => {
  jest.useFakeTimers();
});
