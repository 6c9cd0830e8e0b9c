import type { Page } from '@playwright/test';
import { waitForMapIdle } from './appActions';

/** A spinner or a skeleton never stops moving. */
const MAX_ATTEMPT_COUNT = 5;

/** Writes screenshots/<name>-light.png and -dark.png once the screen has stopped changing. */
export async function captureScreenshots(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    if (await page.getByTestId('map').last().isVisible()) {
      await waitForMapIdle(page);
    }
    let previousImage = Buffer.alloc(0);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const image = await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
      if (image.equals(previousImage)) {
        break;
      }
      previousImage = image;
    }
  }
}

/** Imitates a system text size of 200%. Call it after page.goto. */
export function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    document.body.style.setProperty('--font-scale', '2');
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}

/** Imitates the status bar, the home bar and the notch. Call it before page.goto. */
export async function setSafeAreaInsets(
  page: Page,
  insets: { top?: number; right?: number; bottom?: number; left?: number },
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
