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

/** Imitates the system's largest text size, which leaves icons as they are. Call after page.goto. */
export function doubleTextSize(page: Page) {
  return page.addStyleTag({
    content: `body { text-size-adjust: 200% }
      [style*="Ionicons"], [style*="MaterialDesignIcons"], svg { text-size-adjust: 100% }`,
  });
}
