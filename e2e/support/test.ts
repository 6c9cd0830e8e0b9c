import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** Chromium's software renderer logs this whenever a page reads pixels back. */
const DRIVER_MESSAGE_PATTERN = /GL Driver Message/;

export function isRemoteUrl(url: URL) {
  return url.protocol === 'https:';
}

/** Answers every request to another host from TILE_DIRECTORY, so no test reaches the network. */
function serveTiles(context: BrowserContext) {
  return context.route(isRemoteUrl, route => {
    const { host, pathname } = new URL(route.request().url());
    const directory = process.env.TILE_DIRECTORY;
    const path = directory && join(directory, host, decodeURIComponent(pathname));
    return route.fulfill(path && existsSync(path) ? { path } : { status: 204 });
  });
}

/** Playwright's test with local tiles. A console error or warning fails it. */
export const test = baseTest.extend<{ expectedConsolePattern: RegExp | null }>({
  expectedConsolePattern: [null, { option: true }],
  page: async ({ page, context, expectedConsolePattern }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(String(error.stack)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await serveTiles(context);
    await runTest(page);
    expect(
      [...new Set(messages)].filter(
        text => !DRIVER_MESSAGE_PATTERN.test(text) && !expectedConsolePattern?.test(text),
      ),
    ).toEqual([]);
  },
});

export { expect };
