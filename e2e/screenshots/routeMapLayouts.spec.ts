import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getSamplePath, tapControl, waitForMapIdle } from '../support/appActions';
import { buildPickedFile } from '../support/buildPickedFile';
import {
  captureScreenshots,
  doubleTextSize,
  setSafeAreaInsets,
} from '../support/captureScreenshots';
import { expect, test } from '../support/test';

const LONGEST_NAME =
  'Travessia do Karwendel em cinco dias, de Reith bei Seefeld ao Hallerangerhaus, com noites em abrigos';

const LAYOUTS = [
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  { name: 'large', viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  {
    name: 'large-text',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    hasLargeText: true,
  },
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    insets: { right: 47, bottom: 21, left: 47 },
    hasSidePanel: true,
  },
  {
    name: 'tablet',
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    hasSidePanel: true,
  },
];

// Portuguese has the longest texts.
test.use({ locale: 'pt-BR' });

async function importHutTour(page: Page) {
  const gpx = readFileSync(getSamplePath('karwendel-hut-tour.gpx'), 'utf8');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Importar');
  await (
    await fileChooser
  ).setFiles(buildPickedFile('tour.gpx', gpx.replace('Karwendel hut tour', LONGEST_NAME)));
  await waitForMapIdle(page);
}

for (const { name, viewport, insets, hasLargeText, hasSidePanel } of LAYOUTS) {
  test(`Route Map in the ${name} layout`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await setSafeAreaInsets(page, insets);
    await page.goto('/?samples=none');
    if (hasLargeText) {
      await doubleTextSize(page);
    }
    await importHutTour(page);
    await captureScreenshots(page, `route-${name}-summary`);

    await tapControl(page, 'Inclinação', 'switch');
    if (!hasSidePanel) {
      await tapControl(page, 'Mostrar o perfil de altitude');
    }
    await page.getByRole('slider', { name: 'Perfil de altitude' }).tap();
    await captureScreenshots(page, `route-${name}-profile`);

    await tapControl(page, 'Clima', 'switch');
    await expect(page.getByRole('list', { name: 'Previsão ao longo da rota' })).toBeVisible();
    await captureScreenshots(page, `route-${name}-weather`);

    await tapControl(page, /^Planejar:/);
    await expect(page.getByRole('radiogroup', { name: 'Atividade' })).toBeInViewport();
    await captureScreenshots(page, `route-${name}-plan`);

    await tapControl(page, 'Partida');
    await captureScreenshots(page, `route-${name}-start-time`);
  });
}
