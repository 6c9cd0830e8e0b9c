import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots } from '../support/captureScreenshots';
import { buildManyWaypoints, chooseMapStyle, openGeneratedRoute } from '../support/mapActions';
import { isRemoteUrl, test } from '../support/test';

test('map styles', async ({ page }) => {
  await openSampleRoute(page, 'Three lakes run');
  await tapControl(page, 'Map style');
  await captureScreenshots(page, 'map-style-chooser');
  await tapControl(page, 'Close');
  for (const styleName of ['Terrain', 'Streets', 'Imagery', 'Dark Gray']) {
    await chooseMapStyle(page, styleName);
    await captureScreenshots(page, `map-style-${styleName.toLowerCase().replace(' ', '-')}`);
  }
  await tapControl(page, /^© OpenStreetMap/);
  await captureScreenshots(page, 'map-credits');
});

for (const [kind, routeName] of [
  ['track', 'Karwendel gravel round'],
  ['route', 'Zirbenweg'],
]) {
  test(`overlays on a ${kind}`, async ({ page }) => {
    await openSampleRoute(page, routeName);
    for (const overlayName of ['Elevation', 'Slope']) {
      await tapControl(page, overlayName, 'switch');
      await captureScreenshots(page, `map-${overlayName.toLowerCase()}-${kind}`);
    }
  });
}

test('9,000 waypoints', async ({ page }) => {
  await openGeneratedRoute(page, { name: 'Campsites', waypoints: buildManyWaypoints() });
  await captureScreenshots(page, 'map-many-waypoints');
});

test.describe('on a small phone in Portuguese', () => {
  test.use({
    viewport: { width: 320, height: 568 },
    locale: 'pt-BR',
    expectedConsolePattern: /Failed to load resource/,
  });

  test('no tiles', async ({ page }) => {
    await page.context().route(isRemoteUrl, route => route.abort());
    await openSampleRoute(page, 'Nordkette ridge loop');
    await tapControl(page, 'Inclinação', 'switch');
    await captureScreenshots(page, 'map-no-tiles');
  });
});
