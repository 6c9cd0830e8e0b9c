import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { CancellationError } from '../../../utils/CancellationError';
import { WeatherTimeoutError } from '../../WeatherSource';
import { createOpenMeteoSource } from '../createOpenMeteoSource';

const HOURLY = {
  time: ['2027-06-12T09:00', '2027-06-12T10:00'],
  temperature_2m: [8.4, 0],
  wind_speed_10m: [3.1, 0],
  precipitation: [0, 1.2],
  weather_code: [2, 63],
  wind_direction_10m: [270, 0],
  is_day: [1, 0],
};

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Requests a forecast from a loopback server that answers with `listener`. */
async function fetchFromServer(
  listener: RequestListener,
  { timeoutMs = 60_000, signal = new AbortController().signal } = {},
) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const forecastUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/forecast`;
  return createOpenMeteoSource({ forecastUrl, timeoutMs }).fetchForecast(
    { lat: 46.55, lon: -7.98 },
    signal,
  );
}

function buildBody(hourly = {}, utcOffsetS = 0) {
  return JSON.stringify({ utc_offset_seconds: utcOffsetS, hourly: { ...HOURLY, ...hourly } });
}

function fetchBody(body: string, status = 200) {
  return fetchFromServer((_, response) => response.writeHead(status).end(body));
}

describe('createOpenMeteoSource', () => {
  it('sends the coordinate and the hourly fields, and nothing else', async () => {
    const urls: unknown[] = [];
    await fetchFromServer((request, response) => {
      urls.push(request.url);
      response.end(buildBody());
    });
    expect(urls).toEqual([
      '/v1/forecast?latitude=46.55&longitude=-7.98&hourly=temperature_2m,wind_speed_10m,precipitation,weather_code,wind_direction_10m,is_day&wind_speed_unit=ms&timezone=auto',
    ]);
  });

  it('returns every hour of a normal answer', async () => {
    expect(await fetchBody(buildBody())).toEqual([
      {
        forecastTime: '2027-06-12T09:00:00.000Z',
        tempC: 8.4,
        windMs: 3.1,
        windDirectionDeg: 270,
        precipMm: 0,
        symbol: 'partly_cloudy',
        isDay: true,
      },
      {
        forecastTime: '2027-06-12T10:00:00.000Z',
        tempC: 0,
        windMs: 0,
        windDirectionDeg: 0,
        precipMm: 1.2,
        symbol: 'rain',
        isDay: false,
      },
    ]);
  });

  it.each([
    [7200, '2027-06-12T07:00:00.000Z'],
    [-25_200, '2027-06-12T16:00:00.000Z'],
  ])('converts local times with a utc_offset_seconds of %d', async (utcOffsetS, expectedTime) => {
    expect((await fetchBody(buildBody({}, utcOffsetS)))[0].forecastTime).toBe(expectedTime);
  });

  it.each([
    [1, 'clear'],
    [3, 'cloudy'],
    [48, 'fog'],
    [57, 'drizzle'],
    [67, 'rain'],
    [77, 'snow'],
    [82, 'rain'],
    [85, 'snow'],
    [95, 'thunder'],
    [99, 'thunder'],
  ])('reads weather code %d as %s', async (code, expectedSymbol) => {
    expect((await fetchBody(buildBody({ weather_code: [code, 0] })))[0].symbol).toBe(
      expectedSymbol,
    );
  });

  it.each(['temperature_2m', 'wind_speed_10m', 'weather_code'])(
    'skips an hour whose %s is null',
    async field => {
      const hours = await fetchBody(buildBody({ [field]: [null, 1] }));
      expect(hours.map(hour => hour.forecastTime)).toEqual(['2027-06-12T10:00:00.000Z']);
    },
  );

  it('keeps an hour whose optional values are null', async () => {
    const [hour] = await fetchBody(
      buildBody({ precipitation: [null, null], wind_direction_10m: [null, null] }),
    );
    expect(hour).toMatchObject({ tempC: 8.4, precipMm: null, windDirectionDeg: null });
  });

  it('rejects an answer without a usable hour', async () => {
    await expect(fetchBody(buildBody({ temperature_2m: [null, null] }))).rejects.toThrow(
      'None of the 2 entries',
    );
  });

  it.each([429, 500])('rejects status %d', async status => {
    await expect(fetchBody(buildBody(), status)).rejects.toThrow(`status ${status}`);
  });

  it('rejects JSON that is cut off', async () => {
    await expect(fetchBody(buildBody().slice(0, 80))).rejects.toMatchObject({
      name: 'SyntaxError',
    });
  });

  it('rejects JSON of another shape', async () => {
    await expect(fetchBody('{"error":true}')).rejects.toThrow('utc_offset_seconds');
  });

  it('times out when the server does not answer', async () => {
    await expect(fetchFromServer(() => undefined, { timeoutMs: 50 })).rejects.toThrow(
      WeatherTimeoutError,
    );
  });

  it('times out when the body never ends', async () => {
    const request = fetchFromServer((_, response) => response.write('{'), { timeoutMs: 200 });
    await expect(request).rejects.toThrow(WeatherTimeoutError);
  });

  it('ends a request in flight when its signal is aborted', async () => {
    const controller = new AbortController();
    const request = fetchFromServer(() => controller.abort(), { signal: controller.signal });
    await expect(request).rejects.toThrow(CancellationError);
  });
});
