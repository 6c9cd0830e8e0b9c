import { waitFor, within } from '@testing-library/react-native';
import { getMapProps } from '../FakeMapView';
import { buildGpxFixture } from '../fixtures/buildGpxFixture';
import { expectRouteMap, findRow, pickFiles } from '../libraryActions';
import { pressControl, renderApp } from '../renderApp';

const WINDOW_WIDTH = 390;
const TILE_SIZE = 512;
const LONGITUDE_SPAN = 0.2;

beforeEach(async () => {
  const eastboundPoints = Array.from({ length: 1000 }, (_, index) => ({
    lat: 47,
    lon: 11 + (LONGITUDE_SPAN * index) / 999,
  }));
  const content = buildGpxFixture({ name: 'Valley ride', tracks: [eastboundPoints] });
  await pickFiles(await renderApp(), { 'valley.gpx': content });
  await expectRouteMap('Valley ride');
});

it('opens Route Map fitted to the imported track', async () => {
  const { center, zoom } = await waitFor(() => getMapProps().targetCamera);
  const trackWidth = (LONGITUDE_SPAN / 360) * TILE_SIZE * 2 ** zoom;

  expect(center).toEqual({ lat: expect.closeTo(47, 1), lon: expect.closeTo(11.1, 1) });
  expect(trackWidth).toBeGreaterThan(0.6 * WINDOW_WIDTH);
  expect(trackWidth).toBeLessThan(WINDOW_WIDTH);
});

it('lists the imported route with a GPX badge', async () => {
  await pressControl('Back');

  expect(within(await findRow('Valley ride')).getByText('GPX')).toBeOnTheScreen();
});
