import { join } from 'node:path';

/** Loads a library from its source, as Metro does. */
const sourceOf = (library) =>
  jest.requireActual(join(require.resolve(`${library}/package.json`), '../src'));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

beforeAll(() => void (globalThis.__DEV__ = false));

test.each([
  ['react-native-reanimated', 'useSharedValue', 'FadeIn'],
  ['react-native-gesture-handler', 'GestureDetector', 'Swipeable'],
  ['react-native-svg', 'Path', 'SvgXml'],
])('%s loads with its unused parts left out', (library, used, unused) => {
  const parts = sourceOf(library);
  expect(parts[used]).toBeInstanceOf(Function);
  expect(parts[unused]).not.toBeInstanceOf(Function);
});

test('The stops’ sheet loads on those libraries', () => {
  expect(sourceOf('@gorhom/bottom-sheet').default.displayName).toBe('BottomSheet');
});
