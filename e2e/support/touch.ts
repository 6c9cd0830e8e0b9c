import type { Locator, Page } from '@playwright/test';
import { waitForDoubleTapGuard } from './appActions';

const DRAG_STEP_COUNT = 8;
/**
 * A release within 80 ms of the last move starts a fling in Chromium. The next tap then only
 * cancels the fling and emits no click. Added to the release's timestamp, this prevents the fling.
 */
const RELEASE_DELAY_MS = 100;

export interface Position {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Position> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down at `start`. It stays there until `release`, as in a long-press. */
export async function startTouch(page: Page, start: Position) {
  await waitForDoubleTapGuard(page);
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  return {
    async moveBy(deltaX: number, deltaY: number) {
      for (let step = 0; step < DRAG_STEP_COUNT; step++) {
        position = {
          x: position.x + deltaX / DRAG_STEP_COUNT,
          y: position.y + deltaY / DRAG_STEP_COUNT,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: (Date.now() + RELEASE_DELAY_MS) / 1000,
      });
    },
  };
}

/** Drags one finger from the centre of `locator`. */
export async function dragByTouch(locator: Locator, deltaX: number, deltaY: number) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await touch.moveBy(deltaX, deltaY);
  await touch.release();
}
