import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/**
 * @gorhom/bottom-sheet passes dependency arrays to Reanimated, which ignores them on a phone. It
 * also asks for a native view tag, which the test renderer does not have.
 */
const BOTTOM_SHEET_WARNING_PATTERN = /Dependencies should only be used|scrollable node handle id/;

// Any other console error or warning fails the test. A test that expects one mocks the method itself.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      consoleMessages.push(format(...parts));
    });
  }
});

afterEach(() => {
  expect(consoleMessages.filter(text => !BOTTOM_SHEET_WARNING_PATTERN.test(text))).toEqual([]);
});
