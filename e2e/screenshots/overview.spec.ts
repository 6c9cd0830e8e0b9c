import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots, setSafeAreaInsets } from '../support/captureScreenshots';
import { openPlan, setClockToSummerMorning } from '../support/planActions';
import { expect, test } from '../support/test';

test.use({ deviceScaleFactor: 2 });

test("the four screens of the README's picture", async ({ page }) => {
  await setClockToSummerMorning(page);
  await setSafeAreaInsets(page, { top: 16, bottom: 12 });
  await openSampleRoute(page, 'Nordkette ridge loop');
  await captureScreenshots(page, 'overview-map');
  await tapControl(page, 'Back');
  await captureScreenshots(page, 'overview-library');

  await openSampleRoute(page, 'Karwendel gravel round');
  await openPlan(page);
  await tapControl(page, 'Cycling', 'radio');
  await tapControl(page, 'Show the map');
  await tapControl(page, 'Slope', 'switch');
  await tapControl(page, 'Show the elevation profile');
  await page.getByRole('slider', { name: 'Elevation profile' }).tap({ position: { x: 73, y: 60 } });
  await captureScreenshots(page, 'overview-profile');

  await openSampleRoute(page, 'Innsbruck to Kühtai');
  await tapControl(page, 'Weather', 'switch');
  await openPlan(page);
  await tapControl(page, 'Start time');
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreenshots(page, 'overview-plan');
});
