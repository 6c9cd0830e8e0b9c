import type { Page } from '@playwright/test';
import { buildGpxFixture } from '../../test/fixtures/buildGpxFixture';
import { pickFiles, tapControl, waitForMapIdle } from './appActions';
import { buildPickedFile } from './buildPickedFile';

/** Imports a generated GPX file into a fresh install, which opens its map. */
export async function openGeneratedRoute(
  page: Page,
  fixture: Parameters<typeof buildGpxFixture>[0],
) {
  await page.goto('/?samples=none');
  await pickFiles(page, buildPickedFile('route.gpx', buildGpxFixture(fixture)));
  await waitForMapIdle(page);
}

/** Returns 9,000 waypoints that are spread evenly over a disc around Innsbruck. */
export function buildManyWaypoints() {
  const goldenAngleRad = Math.PI * (3 - Math.sqrt(5));
  return Array.from({ length: 9_000 }, (_, index) => {
    const radiusDeg = 0.15 * Math.sqrt(index / 9_000);
    return {
      lat: 47.3 + radiusDeg * Math.sin(index * goldenAngleRad),
      lon: 11.4 + 1.5 * radiusDeg * Math.cos(index * goldenAngleRad),
      name: `Camp ${index + 1}`,
      sym: 'Campground',
    };
  });
}

export async function chooseMapStyle(page: Page, styleName: string) {
  await tapControl(page, 'Map style');
  await tapControl(page, styleName, 'radio');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await waitForMapIdle(page);
}
