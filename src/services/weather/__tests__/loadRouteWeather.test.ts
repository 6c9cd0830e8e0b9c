import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { FakeWeatherSource } from '../../../../dev/standIns/FakeWeatherSource';
import { importContent } from '../../../../dev/standIns/importContent';
import { buildForecastDay, buildSampleLocation } from '../../../../test/fixtures/buildForecast';
import { buildGpxFixture } from '../../../../test/fixtures/buildGpxFixture';
import { CancellationError } from '../../../utils/CancellationError';
import { loadRouteWeather } from '../loadRouteWeather';

const START_MS = Date.parse('2027-06-12T08:00Z');
const LOCATIONS = Array.from({ length: 11 }, (_, index) =>
  buildSampleLocation({ lat: 40 + index }),
);

function setElapsedMinutes(minutes: number) {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS + minutes * 60_000);
}

async function createLoader() {
  const storage = await createMemoryStorage();
  const { route } = await importContent(
    storage,
    'route.gpx',
    buildGpxFixture({ waypoints: [{ lat: 47, lon: 11 }] }),
  );
  const source = new FakeWeatherSource();
  const controller = new AbortController();
  const loadWeather = (locations = LOCATIONS, isConnected = true) =>
    loadRouteWeather(
      { ...storage, weatherSource: source },
      { routeId: route.id, locations, isConnected, signal: controller.signal },
    );
  return { storage, source, controller, loadWeather };
}

beforeEach(() => setElapsedMinutes(0));

describe('requests', () => {
  it('rounds coordinates to 3 decimals', async () => {
    const { source, loadWeather } = await createLoader();
    await loadWeather([buildSampleLocation({ lat: 47.12349, lon: -11.98765 })]);
    expect(source.requestedCoordinates).toEqual([{ lat: 47.123, lon: -11.988 }]);
  });

  it('shares one request between equal coordinates', async () => {
    const { source, loadWeather } = await createLoader();
    const { samples } = await loadWeather([
      buildSampleLocation(),
      buildSampleLocation({ lat: 47.0001, pointIndex: 9 }),
    ]);
    expect(source.requestedCoordinates).toHaveLength(1);
    expect(samples.map(sample => sample?.pointIndex)).toEqual([0, 9]);
  });

  it('keeps 3 requests in flight at most', async () => {
    const { source, loadWeather } = await createLoader();
    const inFlightCounts: number[] = [];
    let inFlightCount = 0;
    jest.spyOn(source, 'fetchForecast').mockImplementation(async () => {
      inFlightCounts.push(++inFlightCount);
      await new Promise(resolve => setTimeout(resolve));
      inFlightCount--;
      return buildForecastDay();
    });
    await loadWeather();
    expect(Math.max(...inFlightCounts)).toBe(3);
  });

  it('starts no request after the first timeout', async () => {
    const { source, loadWeather } = await createLoader();
    source.mode = 'timeout';
    await loadWeather();
    expect(source.requestedCoordinates).toHaveLength(3);
  });

  it('starts no queued request after an abort', async () => {
    const { source, controller, loadWeather } = await createLoader();
    const fetchForecast = jest.spyOn(source, 'fetchForecast').mockImplementation(async () => {
      controller.abort();
      return buildForecastDay();
    });
    await expect(loadWeather()).rejects.toThrow(CancellationError);
    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  it('makes no request without a connection', async () => {
    const { source, loadWeather } = await createLoader();
    await loadWeather(LOCATIONS, false);
    expect(source.requestedCoordinates).toEqual([]);
  });

  it('returns the samples that succeeded when one request fails', async () => {
    const { source, loadWeather } = await createLoader();
    jest.spyOn(source, 'fetchForecast').mockRejectedValueOnce(new Error('status 500'));
    expect((await loadWeather()).samples.map(Boolean)).toEqual([false, ...Array(10).fill(true)]);
  });
});

describe('cache', () => {
  it.each([
    [29, 11],
    [30, 22],
  ])(
    'has made, with a second load after %d minutes, %d requests',
    async (minutes, expectedCount) => {
      const { source, loadWeather } = await createLoader();
      await loadWeather();
      setElapsedMinutes(minutes);
      await loadWeather();
      expect(source.requestedCoordinates).toHaveLength(expectedCount);
    },
  );

  it('requests only the samples that it lacks', async () => {
    const { source, loadWeather } = await createLoader();
    await loadWeather(LOCATIONS.slice(1));
    await loadWeather();
    expect(source.requestedCoordinates.slice(10)).toEqual([{ lat: 40, lon: 11 }]);
  });

  it('returns the expired samples after a failure', async () => {
    const { source, loadWeather } = await createLoader();
    const { samples: expectedSamples } = await loadWeather();
    setElapsedMinutes(600);
    source.mode = 'error';
    expect((await loadWeather()).samples).toEqual(expectedSamples);
  });

  it('reports a failed write and still returns the forecast', async () => {
    const { storage, loadWeather } = await createLoader();
    jest.spyOn(storage.database, 'transaction').mockRejectedValue(new Error('SQLITE_FULL'));
    expect(await loadWeather([LOCATIONS[0]])).toMatchObject({
      hasCacheWriteFailed: true,
      samples: [{ lat: 40 }],
    });
  });
});
