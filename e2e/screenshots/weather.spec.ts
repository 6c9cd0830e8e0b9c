import { openSampleRoute, overrideAdapters, tapControl } from '../support/appActions';
import { captureScreenshots } from '../support/captureScreenshots';
import { setClockToSummerMorning, turnWeatherOn } from '../support/planActions';
import { expect, test } from '../support/test';

const ROUTE_NAME = 'Karwendel gravel round';

// The offline browser cannot load the map's tiles.
test.use({ expectedConsolePattern: /ERR_INTERNET_DISCONNECTED/ });
test.beforeEach(({ page }) => setClockToSummerMorning(page));

test('fresh and cached weather', async ({ page, context }) => {
  await openSampleRoute(page, ROUTE_NAME);
  await turnWeatherOn(page);
  await captureScreenshots(page, 'weather-fresh');
  await context.setOffline(true);
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await captureScreenshots(page, 'weather-cached');
});

test('loading weather', async ({ page }) => {
  await overrideAdapters(page, adapters => {
    adapters.weatherSource = { fetchForecast: () => new Promise(() => undefined) };
  });
  await openSampleRoute(page, ROUTE_NAME);
  await tapControl(page, 'Weather', 'switch');
  await captureScreenshots(page, 'weather-loading');
});

test('partial weather', async ({ page }) => {
  await overrideAdapters(page, adapters => {
    const source = adapters.weatherSource;
    adapters.weatherSource = {
      fetchForecast: (coordinate, signal) =>
        coordinate.lon > 11.35
          ? Promise.reject(new Error('status 429'))
          : source.fetchForecast(coordinate, signal),
    };
  });
  await openSampleRoute(page, ROUTE_NAME);
  await turnWeatherOn(page);
  await captureScreenshots(page, 'weather-partial');
});

test('unavailable weather', async ({ page }) => {
  await openSampleRoute(page, ROUTE_NAME, '?weather=error');
  await tapControl(page, 'Weather', 'switch');
  await expect(page.getByText('Weather unavailable offline')).toBeVisible();
  await captureScreenshots(page, 'weather-unavailable');
});
