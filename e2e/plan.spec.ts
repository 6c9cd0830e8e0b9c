import { openSampleRoute, tapControl } from './support/appActions';
import { openPlan, turnWeatherOn } from './support/planActions';
import { expect, test } from './support/test';
import { dragByTouch, getCenter } from './support/touch';

test.beforeEach(({ page }) => openSampleRoute(page, 'Karwendel gravel round'));

test('a tapped climb brings the map and the profile into view', async ({ page }) => {
  await openPlan(page);
  await page.getByRole('button', { name: /km at/ }).first().tap();
  await expect(page.getByRole('slider', { name: 'Elevation profile' })).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('button', { name: 'Show all details' })).toBeVisible();
});

test('Back to the list returns to the row that was tapped', async ({ page }) => {
  await openPlan(page);
  const lastStop = page.getByRole('button', { name: /^Finish, / });
  await lastStop.tap();
  await tapControl(page, 'Back to the list');
  await expect(lastStop).toBeInViewport();
});

for (const { container, viewport, expectedY } of [
  { container: 'sheet', viewport: { width: 390, height: 844 }, expectedY: 111 },
  { container: 'side panel', viewport: { width: 844, height: 390 }, expectedY: 87 },
]) {
  test.describe(`in the ${container}`, () => {
    test.use({ viewport });

    test('the plan keeps its position when the weather strip appears above it', async ({
      page,
    }) => {
      const getChipY = async () => (await getCenter(page.getByRole('radio', { name: 'Hiking' }))).y;
      await openPlan(page);
      await expect.poll(getChipY).toBeCloseTo(expectedY, -1);
      await tapControl(page, 'Start time');
      await tapControl(page, 'Save');
      await expect(page.getByRole('dialog')).toBeHidden();

      await tapControl(page, 'Turn on');
      await page.getByRole('list', { name: 'Weather along the route' }).waitFor();

      await expect.poll(getChipY).toBeCloseTo(expectedY, -1);
    });
  });
}

test('the weather strip scrolls sideways inside the sheet', async ({ page }) => {
  await turnWeatherOn(page);
  const strip = page.getByRole('list', { name: 'Weather along the route' });
  await strip.tap({ trial: true });
  await dragByTouch(strip, -180, 0);
  await expect(strip.getByRole('listitem').first()).not.toBeInViewport();
});
