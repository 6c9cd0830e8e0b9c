import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { openGeneratedRoute } from '../support/mapActions';
import { chooseStartHour, openPlan, setClockToSummerMorning } from '../support/planActions';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => setClockToSummerMorning(page));

test('plan of a ride', async ({ page }) => {
  await openSampleRoute(page, 'Karwendel gravel round');
  await openPlan(page);
  await tapControl(page, 'Cycling', 'radio');
  await captureScreenshots(page, 'plan-estimate');
  await tapControl(page, 'Start time');
  await captureScreenshots(page, 'plan-start-time');
  await tapControl(page, 'Save');
  await tapControl(page, 'Turn on');
  await expect(page.getByText(/^Rain likely/)).toBeVisible();
  await captureScreenshots(page, 'plan-weather');
  await chooseStartHour(page, '20');
  await captureScreenshots(page, 'plan-after-dark');
  await page.getByRole('button', { name: /km at/ }).first().tap();
  await captureScreenshots(page, 'plan-climb');
});

test('plan of a tour of several days', async ({ page }) => {
  await openSampleRoute(page, 'Karwendel hut tour');
  await openPlan(page);
  await tapControl(page, 'Start time');
  await captureScreenshots(page, 'plan-days-start-time');
  await tapControl(page, 'Cancel');
  await chooseStartHour(page, '15');
  await tapControl(page, 'Turn on');
  await captureScreenshots(page, 'plan-days');
  await page.getByLabel(/^Distance: /).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'plan-days-weather');
  await page.getByRole('button', { name: /^Finish, / }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'plan-days-itinerary');
  await page.setViewportSize({ width: 320, height: 568 });
  await tapControl(page, 'Sat 15:00');
  await captureScreenshots(page, 'plan-days-start-time-small');
  await tapControl(page, 'Close');
  await doubleTextSize(page);
  await page.getByRole('button', { name: /^Finish, / }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'plan-days-large-text');
});

test('plan without elevation', async ({ page }) => {
  await openSampleRoute(page, 'Innsbruck old town');
  await openPlan(page);
  await captureScreenshots(page, 'plan-no-elevation');
});

test('list of a route with only waypoints', async ({ page }) => {
  const waypoints = Array.from({ length: 300 }, (_, index) => ({
    lat: 47.3 + 0.08 * Math.sin(index),
    lon: 11.4 + 0.15 * Math.cos(index * 1.7),
    ele: 900 + 4 * index,
    name: `${['Hütte', 'Spring', 'Camp'][index % 3]} ${index + 1}`,
    sym: ['Lodge', 'Drinking Water', 'Campground'][index % 3],
  }));
  await openGeneratedRoute(page, { name: 'Huts and springs', waypoints });
  await tapControl(page, 'Browse waypoints');
  await captureScreenshots(page, 'plan-waypoints-only');
  await tapControl(page, 'Search waypoints');
  await page.getByRole('searchbox', { name: 'Search waypoints' }).fill('hutte 2');
  await captureScreenshots(page, 'plan-search');
  await page.getByRole('searchbox', { name: 'Search waypoints' }).fill('lake');
  await captureScreenshots(page, 'plan-search-empty');
  await page.getByRole('searchbox', { name: 'Search waypoints' }).fill('hutte 202');
  await tapControl(page, /^Hütte 202/);
  await captureScreenshots(page, 'plan-waypoint-selected');
  await tapControl(page, 'Back to the list');
  await captureScreenshots(page, 'plan-search-kept');
});
