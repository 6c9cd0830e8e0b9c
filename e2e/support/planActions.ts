import { expect, type Page } from '@playwright/test';
import { tapControl } from './appActions';

/** Starts Date.now on a Saturday in June. page.clock would also replace the animation timers. */
export function setClockToSummerMorning(page: Page) {
  return page.addInitScript(() => {
    const getRealTimeMs = Date.now;
    const offsetMs = Date.parse('2027-06-12T05:12Z') - getRealTimeMs();
    Date.now = () => getRealTimeMs() + offsetMs;
  });
}

export async function turnWeatherOn(page: Page) {
  await tapControl(page, 'Weather', 'switch');
  await expect(page.getByRole('list', { name: 'Weather along the route' })).toBeVisible();
}

export async function openPlan(page: Page) {
  await tapControl(page, /^Plan:/);
  await expect(page.getByRole('radiogroup', { name: 'Activity' })).toBeInViewport();
}

/** Saves a start at this hour of the first day on offer. */
export async function chooseStartHour(page: Page, hour: string) {
  await tapControl(page, /^(Start time|\w+ \d\d:\d\d)$/);
  await tapControl(page, `Hour ${hour}`, 'radio');
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}
