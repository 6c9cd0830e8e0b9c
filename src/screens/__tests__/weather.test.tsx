import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { getMapProps, panMap } from '../../../test/FakeMapView';
import { buildForecastDay } from '../../../test/fixtures/buildForecast';
import {
  chooseStart,
  HILL_RUN_GPX,
  openPlan,
  setClock,
  toggleWeather,
} from '../../../test/planActions';
import { expectFigure, pressControl, renderRoute, restartApp } from '../../../test/renderApp';
import type { LocalePreferences } from '../../platform/device';
import type { ForecastHour } from '../../types/weather';

/** Every place forecasts its UTC hour as the temperature. The route's clock is UTC+2. */
async function renderHillRun(preferences?: Partial<LocalePreferences>) {
  const adapters = await createTestAdapters(preferences);
  const fetchForecast = jest.fn().mockResolvedValue(buildForecastDay());
  adapters.weatherSource.fetchForecast = fetchForecast;
  await renderRoute(HILL_RUN_GPX, 'route.gpx', adapters);
  const setConnected = (isConnected: boolean) =>
    act(async () => adapters.connectivity.setConnected(isConnected));
  return { adapters, fetchForecast, setConnected };
}

async function showForecast() {
  await toggleWeather();
  return screen.findAllByRole('listitem');
}

function countWeatherMarkers() {
  return getMapProps().markers.filter(({ id }) => id.startsWith('weather-')).length;
}

beforeEach(() => setClock('2027-06-12T05:12Z'));

describe('the forecast', () => {
  it('shows the next hour of 11 places in the strip', async () => {
    await renderHillRun();
    expect(await showForecast()).toHaveLength(11);
    expect(screen.getByText(/^Forecast for 08:00 · Updated/)).toBeOnTheScreen();
  });

  it('shows temperature, wind and precipitation in the chosen units', async () => {
    const { fetchForecast } = await renderHillRun({ units: 'imperial', tempUnit: 'F' });
    fetchForecast.mockResolvedValue(buildForecastDay({ tempC: 10, windMs: 4.5, precipMm: 2.54 }));
    expect((await showForecast())[0]).toHaveTextContent(/Start.*50°.*10 mph.*0\.10 in/);
  });

  it('puts a labelled marker on the map', async () => {
    await renderHillRun();
    await showForecast();
    expect(screen.getByRole('img', { name: 'Start: Clear, 6°' })).toBeOnTheScreen();
  });

  it('leaves out the markers that would overlap', async () => {
    await renderHillRun();
    await showForecast();
    await panMap({ center: { lat: 47, lon: 11 }, zoom: 3 });
    expect(countWeatherMarkers()).toBe(1);
  });

  it('removes the markers when Weather is turned off', async () => {
    await renderHillRun();
    await showForecast();
    await toggleWeather();
    await waitFor(() => expect(countWeatherMarkers()).toBe(0));
  });

  it('appears when Weather is turned on above the profile', async () => {
    await renderHillRun();
    await pressControl('Show the elevation profile');
    expect(await showForecast()).toHaveLength(11);
  });

  it('links to the provider', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderHillRun();
    await showForecast();
    await pressControl('Weather data by Open-Meteo', 'link');
    expect(openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});

describe('failures', () => {
  it('shows the places that succeeded and names the gap', async () => {
    const { fetchForecast } = await renderHillRun();
    fetchForecast.mockRejectedValueOnce(new Error('status 500'));
    expect((await showForecast())[0]).toHaveTextContent(/No forecast/);
    expect(screen.getByText('Some places could not be loaded')).toBeOnTheScreen();
  });

  it('loads the forecast on Retry', async () => {
    const { fetchForecast } = await renderHillRun();
    fetchForecast.mockRejectedValue(new Error('status 429'));
    await toggleWeather();
    await screen.findByText('Weather unavailable offline');
    fetchForecast.mockResolvedValue(buildForecastDay());
    await pressControl('Retry');
    expect(await screen.findAllByRole('listitem')).toHaveLength(11);
  });

  it('loads the forecast when the connection returns', async () => {
    const { setConnected } = await renderHillRun();
    await setConnected(false);
    await toggleWeather();
    await screen.findByText('Weather unavailable offline');
    await setConnected(true);
    expect(await screen.findAllByRole('listitem')).toHaveLength(11);
  });

  it('shows the expired cache with its age after a restart in airplane mode', async () => {
    const { adapters, setConnected } = await renderHillRun();
    await showForecast();
    await setConnected(false);
    setClock('2027-06-12T11:30Z');
    await restartApp(adapters);
    await pressControl(/^Hill run/);
    expect((await showForecast())[0]).toHaveTextContent(/12°/);
    expect(screen.getByText(/^Last updated /)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('makes none while Weather is off', async () => {
    const { fetchForecast, setConnected } = await renderHillRun();
    await setConnected(false);
    await setConnected(true);
    await openPlan();
    await chooseStart('Hour 10');
    expect(fetchForecast).not.toHaveBeenCalled();
  });

  it('opens a route with Weather off', async () => {
    await renderHillRun();
    await showForecast();
    await pressControl('Back');
    await pressControl(/^Hill run/);
    expect(await screen.findByRole('switch', { name: 'Weather' })).not.toBeChecked();
  });

  it('makes none while the cache is fresh', async () => {
    const { adapters, fetchForecast } = await renderHillRun();
    await showForecast();
    await restartApp(adapters);
    await pressControl(/^Hill run/);
    await showForecast();
    expect(fetchForecast).toHaveBeenCalledTimes(11);
  });

  it('makes none when the start time or the speed changes', async () => {
    const { fetchForecast } = await renderHillRun();
    await showForecast();
    await openPlan();
    await chooseStart('Hour 10');
    await pressControl('Increase Speed on the flat');
    await expectFigure('Finish', '11:06');
    expect(fetchForecast).toHaveBeenCalledTimes(11);
  });

  it.each([
    ['Weather is turned off', toggleWeather],
    ['the screen is closed', () => pressControl('Back')],
  ])('drops the queued ones when %s', async (_, stopWeather) => {
    const { fetchForecast } = await renderHillRun();
    let resolveForecast: (hours: ForecastHour[]) => void;
    fetchForecast.mockReturnValue(new Promise(resolve => (resolveForecast = resolve)));
    await toggleWeather();
    await waitFor(() => expect(fetchForecast).toHaveBeenCalledTimes(3));
    await stopWeather();
    await waitFor(() => expect(fetchForecast.mock.calls[0][1].aborted).toBe(true));
    await act(async () => resolveForecast(buildForecastDay()));
    expect(fetchForecast).toHaveBeenCalledTimes(3);
  });
});

describe('with a start time', () => {
  it('shows each place at its arrival hour, with the relative wind', async () => {
    await renderHillRun();
    await openPlan();
    await chooseStart('Hour 14');
    await pressControl('Turn on');
    const tiles = await screen.findAllByRole('listitem');
    expect(tiles[10]).toHaveTextContent(/Finish.*15:10.*13°.*Headwind/);
  });

  it('names the worst weather with its place and time', async () => {
    const { fetchForecast } = await renderHillRun();
    fetchForecast.mockImplementation(async ({ lat }) =>
      buildForecastDay({ symbol: lat > 47.05 ? 'thunder' : 'rain' }),
    );
    await openPlan();
    await chooseStart('Hour 10');
    await pressControl('Turn on');
    expect(await screen.findByText('Thunderstorm likely near Hut around 10:46')).toBeOnTheScreen();
  });

  it('adds the weather on arrival to a stop', async () => {
    await renderHillRun();
    await showForecast();
    await openPlan();
    await chooseStart('Hour 10');
    expect(
      await screen.findByRole('button', { name: /^Hut, .*10:46, Clear, 9°$/ }),
    ).toBeOnTheScreen();
  });

  it('says that there is no forecast past its end', async () => {
    await renderHillRun();
    await showForecast();
    await openPlan();
    await chooseStart(/^Monday/);
    expect(await screen.findByText('There is no forecast for these times')).toBeOnTheScreen();
  });
});
