import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { importContent } from '../../../dev/standIns/importContent';
import { version } from '../../../package.json';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { failNextTransaction } from '../../../test/failNextTransaction';
import { getMapProps } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../test/fixtures/buildSegments';
import { expectFigure, pressControl, renderApp, restartApp } from '../../../test/renderApp';
import type { LocalePreferences } from '../../platform/device';

/** One mile long, with a gain of 1,000 ft. */
const MILE_GPX = buildGpxFixture({
  name: 'Hill mile',
  tracks: [buildNorthboundPoints([100, 404.8], 1609.344)],
});

async function openSettings() {
  await screen.findByText('Hill mile');
  await pressControl('Settings');
}

async function renderSettings(preferences: Partial<LocalePreferences> = {}) {
  const adapters = await createTestAdapters(preferences);
  await importContent(adapters, 'mile.gpx', MILE_GPX);
  await renderApp(adapters);
  await openSettings();
  return adapters;
}

async function expectSelectedOption(name: string) {
  expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
}

async function selectOption(name: string) {
  await pressControl(name, 'radio');
  await expectSelectedOption(name);
}

async function selectMapStyle(name: string) {
  await pressControl(/^Default map style/);
  await pressControl(name, 'radio');
  await screen.findByRole('button', { name: `Default map style: ${name}` });
}

async function openRoute() {
  await pressControl('Back');
  await pressControl(/^Hill mile/);
  await screen.findByRole('button', { name: 'Route menu' });
}

describe('the first defaults', () => {
  it.each([
    { units: 'metric', tempUnit: 'C', expectedOptions: ['Metric', 'Degrees Celsius'] },
    { units: 'imperial', tempUnit: 'F', expectedOptions: ['Imperial', 'Degrees Fahrenheit'] },
  ] as const)(
    'follow a phone that uses $units units and °$tempUnit',
    async ({ expectedOptions, ...preferences }) => {
      await renderSettings(preferences);
      await expectSelectedOption(expectedOptions[0]);
      await expectSelectedOption(expectedOptions[1]);
    },
  );

  it('use the Terrain map style', async () => {
    await renderSettings();
    expect(
      await screen.findByRole('button', { name: 'Default map style: Terrain' }),
    ).toBeOnTheScreen();
  });
});

describe('a changed setting', () => {
  it('converts the Library to the new units', async () => {
    await renderSettings();
    await selectOption('Imperial');
    await pressControl('Back');
    expect(await screen.findByText('1.00 mi')).toBeOnTheScreen();
  });

  it('converts Route Map to the new units', async () => {
    await renderSettings();
    await selectOption('Imperial');
    await openRoute();

    await expectFigure('Distance', '1.00 mi');
    await expectFigure('Gain', '1,000 ft');
    expect(getMapProps().units).toBe('imperial');
  });

  it('converts the forecast to the new temperature unit', async () => {
    const { weatherSource } = await renderSettings();
    const hours = await weatherSource.fetchForecast({ lat: 47, lon: 11 });
    jest
      .spyOn(weatherSource, 'fetchForecast')
      .mockResolvedValue(hours.map(hour => ({ ...hour, tempC: 20 })));
    await selectOption('Degrees Fahrenheit');
    await openRoute();
    await pressControl('Weather', 'switch');
    expect(await screen.findAllByText('68°')).not.toHaveLength(0);
  });

  it('opens routes on the new default map style', async () => {
    await renderSettings();
    await selectMapStyle('Imagery');
    await openRoute();
    expect(getMapProps().styleId).toBe('imagery');
  });

  it('persists across a restart', async () => {
    const adapters = await renderSettings();
    await selectOption('Imperial');
    await selectOption('Degrees Fahrenheit');
    await selectMapStyle('Dark Gray');

    await restartApp(adapters);
    await openSettings();
    await expectSelectedOption('Imperial');
    await expectSelectedOption('Degrees Fahrenheit');
    expect(screen.getByRole('button', { name: 'Default map style: Dark Gray' })).toBeOnTheScreen();
  });

  it('keeps its old value and shows an error when the write fails', async () => {
    const adapters = await renderSettings();
    failNextTransaction(adapters);
    await pressControl('Imperial', 'radio');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    await expectSelectedOption('Metric');
  });
});

describe('clearing the map cache', () => {
  it('clears the tiles after a confirmation', async () => {
    const { tileCache } = await renderSettings();
    await pressControl('Clear map cache');
    await pressControl('Clear');

    expect(await screen.findByText('Map cache cleared')).toBeOnTheScreen();
    expect(tileCache.clear).toHaveBeenCalledTimes(1);
  });

  it('keeps the tiles when the confirmation is cancelled', async () => {
    const { tileCache } = await renderSettings();
    await pressControl('Clear map cache');
    await pressControl('Cancel');
    expect(tileCache.clear).not.toHaveBeenCalled();
  });

  it('shows progress on a disabled row until it has finished', async () => {
    const { tileCache } = await renderSettings();
    let finishClearing;
    tileCache.clear.mockReturnValue(new Promise(resolve => (finishClearing = resolve)));
    await pressControl('Clear map cache');
    await pressControl('Clear');

    expect(await screen.findByRole('button', { name: 'Clearing map cache…' })).toBeDisabled();
    finishClearing();
    expect(await screen.findByRole('button', { name: 'Clear map cache' })).toBeEnabled();
  });

  it('reports a failure', async () => {
    const { tileCache } = await renderSettings();
    tileCache.clear.mockRejectedValue(new Error('database is locked'));
    await pressControl('Clear map cache');
    await pressControl('Clear');
    expect(await screen.findByText(/^The map cache could not be cleared/)).toBeOnTheScreen();
  });
});

describe('the notes and credits', () => {
  it('say when coordinates go to the forecast service', async () => {
    await renderSettings();
    expect(
      await screen.findByText(/Open-Meteo .* only when the Weather overlay is on/),
    ).toBeOnTheScreen();
  });

  it('say what map servers see', async () => {
    await renderSettings();
    expect(
      await screen.findByText(/^Map servers see .* which map area you look at/),
    ).toBeOnTheScreen();
  });

  it('show the version of the package', async () => {
    await renderSettings();
    expect(await screen.findByText(`Crestline ${version}`)).toBeOnTheScreen();
  });

  it('open the licence of a data source in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
    await renderSettings();
    await pressControl('Map data and licences');
    await pressControl(/^OpenStreetMap/, 'link');
    expect(openUrl).toHaveBeenLastCalledWith('https://www.openstreetmap.org/copyright');
  });

  it('show the address of a link that no app can open', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no browser'));
    await renderSettings();
    await pressControl('Map data and licences');
    await pressControl(/^Open-Meteo/, 'link');
    expect(await screen.findByText('Could not open https://open-meteo.com')).toBeOnTheScreen();
  });
});
