import type { Page } from '@playwright/test';
import { buildNorthboundPoints } from '../../test/fixtures/buildSegments';
import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { openGeneratedRoute } from '../support/mapActions';
import { expect, test } from '../support/test';

const LONGEST_NAME =
  'Day 1: From the station at Reith bei Seefeld over the Schartlehnerhaus saddle up to Nördlinger Hütte';

async function scrollToGroups(page: Page, title = 'Stages') {
  await page
    .getByRole('heading', { name: title })
    .evaluate(heading => heading.parentElement?.scrollIntoView({ block: 'nearest' }));
}

async function showGroups(page: Page) {
  await tapControl(page, /^Plan/);
  await page.getByRole('button', { name: 'Show the map' }).tap({ trial: true });
  await scrollToGroups(page);
}

test('the stages of a hut tour', async ({ page }) => {
  await openSampleRoute(page, 'Karwendel hut tour');
  await showGroups(page);
  await captureScreenshots(page, 'stages');

  await tapControl(page, /^Stage 3,/);
  await captureScreenshots(page, 'stages-selected');
});

test('the actions of a stage', async ({ page }) => {
  await openSampleRoute(page, 'Karwendel hut tour');
  await showGroups(page);
  await tapControl(page, /^Options for Day 3/);
  await captureScreenshots(page, 'stages-menu');

  await tapControl(page, 'Rename');
  await captureScreenshots(page, 'stages-rename');
  await tapControl(page, 'Cancel');

  await tapControl(page, /^Options for Day 3/);
  await tapControl(page, 'Export stage');
  await captureScreenshots(page, 'stages-export');
  await tapControl(page, 'Close');

  await tapControl(page, /^Options for Day 3/);
  await tapControl(page, 'Delete stage');
  await captureScreenshots(page, 'stages-delete');
  await tapControl(page, 'Cancel');

  await tapControl(page, /^Options for Day 3/);
  await tapControl(page, 'Save as new route');
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toBeVisible();
  await captureScreenshots(page, 'stages-saved');
});

test('planned routes inside and outside the totals', async ({ page }) => {
  const ascent = buildNorthboundPoints([900, 1100, 1400], 2000);
  const descent = buildNorthboundPoints([1400, 1450, 1000], 1500, 4000);
  await openGeneratedRoute(page, {
    name: 'Ridge day',
    routes: [ascent, descent],
    tracks: [ascent],
  });
  await showGroups(page);
  await captureScreenshots(page, 'stages-planned');
});

test('hundreds of stages', async ({ page }) => {
  const tracks = Array.from({ length: 300 }, (_, index) =>
    buildNorthboundPoints([500, 600 + index, 500], 2000, index * 4000),
  );
  await openGeneratedRoute(page, { name: 'Long trail', tracks });
  await showGroups(page);
  await captureScreenshots(page, 'stages-many');

  await tapControl(page, 'Show 295 more');
  await page.getByRole('searchbox', { name: 'Search stages' }).fill('12');
  await expect(page.getByText('Stage 120')).toBeVisible();
  await captureScreenshots(page, 'stages-search');

  await page.getByRole('searchbox', { name: 'Search stages' }).fill('glacier');
  await expect(page.getByText('No matching stages')).toBeVisible();
  await captureScreenshots(page, 'stages-no-match');
});

test('stages in landscape, with the longest name', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openSampleRoute(page, 'Karwendel hut tour');
  await tapControl(page, /^Options for Day 1/);
  await tapControl(page, 'Rename');
  await page.getByRole('textbox', { name: 'Stage name' }).fill(LONGEST_NAME);
  await tapControl(page, 'Save');
  await tapControl(page, /^Stage 2,/);
  await scrollToGroups(page);
  await captureScreenshots(page, 'stages-landscape');
});

test.describe('on a small phone in Portuguese', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'pt-BR' });

  test('stages at both text sizes', async ({ page }) => {
    await openSampleRoute(page, 'Karwendel hut tour');
    await tapControl(page, /^Plan/);
    await page.getByRole('button', { name: 'Mostrar o mapa' }).tap({ trial: true });
    await scrollToGroups(page, 'Etapas');
    await captureScreenshots(page, 'stages-small');

    await doubleTextSize(page);
    await scrollToGroups(page, 'Etapas');
    await captureScreenshots(page, 'stages-large-text');

    await tapControl(page, /^Opções de Day 1/);
    await captureScreenshots(page, 'stages-menu-large-text');
  });
});
