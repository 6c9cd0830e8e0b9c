import type { Page } from '@playwright/test';
import type { Position } from './touch';

/** Counts the pixels of one #RRGGBB colour in a part of the screen and locates their centre in it. */
export async function findColorPixels(
  page: Page,
  color: string,
  clip: Position & { width: number; height: number },
) {
  const screenshot = await page.screenshot({ clip, scale: 'css' });
  const expectedChannels = [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
  return page.evaluate(
    async ({ url, expectedChannels }) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const sums = { count: 0, x: 0, y: 0 };
      for (let index = 0; index < data.length / 4; index++) {
        if (
          expectedChannels.every(
            (value, channel) => Math.abs(data[index * 4 + channel] - value) <= 4,
          )
        ) {
          sums.count++;
          sums.x += index % image.width;
          sums.y += Math.floor(index / image.width);
        }
      }
      return { count: sums.count, center: { x: sums.x / sums.count, y: sums.y / sums.count } };
    },
    { url: `data:image/png;base64,${screenshot.toString('base64')}`, expectedChannels },
  );
}
