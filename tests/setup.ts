import 'expo-router/testing-library';
import 'react-native-gesture-handler/jestSetup';

// The router's Reanimated mock lacks the shared-value methods that the bottom sheet calls.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

// Hermes does not implement these constructors.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}

// The test renderer has no native view handles, which every bottom sheet warns about.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") logWarning(message, ...details);
};
