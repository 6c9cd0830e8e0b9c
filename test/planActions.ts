import { screen, waitFor } from '@testing-library/react-native';
import { buildGpxFixture } from './fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from './fixtures/buildSegments';
import { pressControl } from './renderApp';

const getRealTimeMs = Date.now;

/** 10 km due north near Innsbruck: 4 km flat, 2 km at 10% up to the Hut, then 4 km flat. */
export const HILL_RUN_GPX = buildGpxFixture({
  name: 'Hill run',
  type: 'running',
  tracks: [buildNorthboundPoints([800, 800, 800, 1000, 1000, 1000], 2000)],
  waypoints: [
    { ...offsetCoordinate(6000), name: 'Hut' },
    { ...offsetCoordinate(3000, 2000), name: 'Lake' },
  ],
});

/** Lets Date.now run on from this ISO time. */
export function setClock(time: string) {
  const offsetMs = Date.parse(time) - getRealTimeMs();
  Date.now = () => getRealTimeMs() + offsetMs;
}

export function toggleWeather() {
  return pressControl('Weather', 'switch');
}

export function openPlan() {
  return pressControl(/^(Plan: About|Browse waypoints)/);
}

/** Picks these options in the start time sheet and saves. */
export async function chooseStart(...optionLabels: (string | RegExp)[]) {
  await pressControl(/^(Start time|\w+ \d\d:\d\d)$/);
  for (const label of optionLabels) {
    await pressControl(label, 'radio');
  }
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}
