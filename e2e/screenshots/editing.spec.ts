import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { getHandle, openLineEditor } from '../support/lineEditor';
import { openGeneratedRoute } from '../support/mapActions';
import { test } from '../support/test';
import { dragByTouch } from '../support/touch';

test('route menu', async ({ page }) => {
  await openSampleRoute(page, 'Nordkette ridge loop');
  await tapControl(page, /^Rename /);
  await captureScreenshots(page, 'editing-rename');
  await page
    .getByLabel('Route name')
    .fill(
      'Nordkette ridge loop over the Hafelekar, the Goetheweg and the Pfeishütte, and back via Arzler Alm',
    );
  await tapControl(page, 'Save');
  await tapControl(page, 'Route menu');
  await captureScreenshots(page, 'editing-menu');
  await tapControl(page, 'Restore original');
  await captureScreenshots(page, 'editing-restore');
  await tapControl(page, 'Restore');
  await page.getByText('Original restored').waitFor();
  await captureScreenshots(page, 'editing-undo');
});

test('trim', async ({ page }) => {
  await openLineEditor(page, 'Karwendel gravel round', 'Trim');
  await captureScreenshots(page, 'trim-untouched');
  await dragByTouch(getHandle(page, 'Start', 'profile'), 42, 0);
  await dragByTouch(getHandle(page, 'End', 'profile'), -84, 0);
  await captureScreenshots(page, 'trim-moved');
  await dragByTouch(getHandle(page, 'Start', 'profile'), 220, 0);
  await captureScreenshots(page, 'trim-minimum');
  await tapControl(page, 'Back');
  await captureScreenshots(page, 'trim-discard');
});

test('trim without elevation', async ({ page }) => {
  await openLineEditor(page, 'Innsbruck old town', 'Trim');
  await dragByTouch(getHandle(page, 'End', 'profile'), -100, 0);
  await captureScreenshots(page, 'trim-no-elevation');
});

test('trim of an out-and-back route with an excluded segment', async ({ page }) => {
  const points = [0, 1, 2, 3, 2, 1, 0].map(step => ({
    lat: 47.28 + step / 200,
    lon: 11.38 + step / 100,
    ele: 700 + step * 90,
  }));
  await openGeneratedRoute(page, { tracks: [points], routes: [points] });
  await tapControl(page, 'Route menu');
  await tapControl(page, 'Trim');
  await tapControl(page, 'Increase Start');
  await captureScreenshots(page, 'trim-excluded');
});

test('route menu without a line', async ({ page }) => {
  await openGeneratedRoute(page, { waypoints: [{ lat: 47.3, lon: 11.4 }] });
  await tapControl(page, 'Route menu');
  await captureScreenshots(page, 'editing-menu-no-line');
});

test('trim layouts', async ({ page }) => {
  await openLineEditor(page, 'Karwendel hut tour', 'Trim');
  await dragByTouch(getHandle(page, 'Start', 'profile'), 90, 0);
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreenshots(page, 'trim-landscape');
  await page.setViewportSize({ width: 390, height: 844 });
  await doubleTextSize(page);
  await captureScreenshots(page, 'trim-large-text');
});

test('split', async ({ page }) => {
  await openLineEditor(page, 'Karwendel hut tour', 'Split');
  await captureScreenshots(page, 'split');
});

test('move start', async ({ page }) => {
  await openLineEditor(page, 'Nordkette ridge loop', 'Move start');
  await dragByTouch(getHandle(page, 'New start', 'profile'), 170, 0);
  await captureScreenshots(page, 'move-start');
});

test.describe('on a small Spanish phone', () => {
  test.use({ locale: 'es-ES', viewport: { width: 320, height: 568 } });

  test('route menu and trim', async ({ page }) => {
    await openSampleRoute(page, 'Nordkette ridge loop');
    await tapControl(page, /^Menú/);
    await captureScreenshots(page, 'editing-menu-small');
    await tapControl(page, 'Recortar');
    await tapControl(page, 'Aumentar Inicio');
    await captureScreenshots(page, 'trim-small');
  });
});
