import { screen, waitFor } from '@testing-library/react-native';
import { buildGpxFixture } from './fixtures/buildGpxFixture';
import { buildNorthboundPoints } from './fixtures/buildSegments';
import { pressControl, renderRoute } from './renderApp';

/** Three consecutive unnamed tracks: 2 km flat, 3 km that gain 150 m, and 5 km that gain 50 m. */
export const RELAY_TRACKS = [
  buildNorthboundPoints([500, 500, 500], 1000),
  buildNorthboundPoints([500, 550, 600, 650], 1000, 2000),
  buildNorthboundPoints([650, 660, 670, 680, 690, 700], 1000, 5000),
];

const RELAY_GPX = buildGpxFixture({ name: 'Relay', type: 'running', tracks: RELAY_TRACKS });

/** Opens a route and raises the route sheet to the level that shows its segment groups. */
export async function renderSegmentGroups(content: BlobPart = RELAY_GPX) {
  const result = await renderRoute(content);
  await expandRouteSheet();
  return result;
}

export async function expandRouteSheet() {
  await pressControl(/^Plan/);
}

export function getGroupRows() {
  return screen.queryAllByRole('button', { name: /^Stage \d+(,|$)/ });
}

/** Waits until there is one row for each text, in order, whose label contains it. */
export async function expectGroupRows(expectedTexts: string[]) {
  await waitFor(() => {
    const labels = getGroupRows().map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));
    expect(labels).toEqual(expectedTexts.map(text => expect.stringContaining(text)));
  });
}
