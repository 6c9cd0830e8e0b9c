import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A console error or warning fails the test. A test that expects one mocks the method itself.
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
  expect(consoleMessages).toEqual([]);
});
