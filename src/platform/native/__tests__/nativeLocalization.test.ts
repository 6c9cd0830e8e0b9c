import { getTemperatureUnit, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import { nativeLocalization } from '../nativeLocalization';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-GB' }],
  getTemperatureUnit: jest.fn(),
  uses24HourClock: jest.fn(),
  usesMetricSystem: jest.fn(),
}));

it("lists the language tags in the user's order", () => {
  expect(nativeLocalization.getPreferences().languageTags).toEqual(['pt-BR', 'en-GB']);
});

it.each([
  [true, 'metric'],
  [false, 'imperial'],
])('maps usesMetricSystem %s to %s units', (isMetric, expectedUnits) => {
  jest.mocked(usesMetricSystem).mockReturnValue(isMetric);
  expect(nativeLocalization.getPreferences().units).toBe(expectedUnits);
});

it.each([
  ['celsius', 'C'],
  ['fahrenheit', 'F'],
] as const)('maps %s to %s', (temperatureUnit, expectedUnit) => {
  jest.mocked(getTemperatureUnit).mockReturnValue(temperatureUnit);
  expect(nativeLocalization.getPreferences().tempUnit).toBe(expectedUnit);
});

it.each([true, false])('reports uses24HourClock %s', is24HourClock => {
  jest.mocked(uses24HourClock).mockReturnValue(is24HourClock);
  expect(nativeLocalization.getPreferences().uses24HourClock).toBe(is24HourClock);
});
