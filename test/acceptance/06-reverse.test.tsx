import { waitFor } from '@testing-library/react-native';
import { getMapFeatures } from '../FakeMapView';
import { buildGpxFixture } from '../fixtures/buildGpxFixture';
import { offsetCoordinate } from '../fixtures/buildSegments';
import { expectFigure, renderRoute } from '../renderApp';
import { chooseMenuItem } from '../routeMenu';

const NORTHBOUND_CLIMB = buildGpxFixture({
  tracks: [
    [
      { ...offsetCoordinate(0), ele: 100, time: '2026-06-01T10:00:00Z' },
      { ...offsetCoordinate(1000), ele: 160, time: '2026-06-01T10:10:00Z' },
    ],
  ],
});

function expectArrowBearing(bearingDeg: number) {
  return waitFor(() => {
    const bearingsDeg = getMapFeatures('route-arrows').map(arrow => arrow.properties?.bearingDeg);
    expect(new Set(bearingsDeg)).toEqual(new Set([bearingDeg]));
  });
}

describe('acceptance check 6: reverse', () => {
  beforeEach(() => renderRoute(NORTHBOUND_CLIMB));

  it('swaps gain and loss and removes the duration', async () => {
    await chooseMenuItem('Reverse');

    await expectFigure('Gain', '0 m');
    await expectFigure('Loss', '60 m');
    await expectFigure('Duration', '—');
  });

  it('points the arrows the other way', async () => {
    await expectArrowBearing(0);
    await chooseMenuItem('Reverse');
    await expectArrowBearing(180);
  });
});
