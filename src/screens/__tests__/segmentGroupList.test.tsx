import { screen, waitFor } from '@testing-library/react-native';
import { extent } from 'd3-array';
import { getMapFeatures, getMapProps } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { readSample } from '../../../test/fixtures/readSample';
import { expectFigure, fillField, pressControl } from '../../../test/renderApp';
import {
  expectGroupRows,
  getGroupRows,
  RELAY_TRACKS,
  renderSegmentGroups,
} from '../../../test/renderSegmentGroups';

describe('the list of stages', () => {
  it('is absent from a route with one track', async () => {
    await renderSegmentGroups(buildGpxFixture({ tracks: [RELAY_TRACKS[0]] }));
    expect(screen.queryByRole('heading', { name: 'Stages' })).toBeNull();
  });

  it('names the stages as the file does', async () => {
    await renderSegmentGroups(readSample('karwendel-hut-tour.gpx'));
    await expectGroupRows([
      'Stage 1, Day 1: Reith to Nördlinger Hütte',
      'Stage 2, Day 2: To Solsteinhaus',
      'Stage 3, Day 3: To Pfeishütte',
      'Stage 4, Day 4: To Bettelwurfhütte',
      'Stage 5, Day 5: To Hallerangerhaus',
    ]);
  });

  it('names an unnamed stage by its number', async () => {
    await renderSegmentGroups();
    expect(await screen.findByText('Stage 3')).toBeOnTheScreen();
  });

  it('shows figures that add up to those of the route', async () => {
    await renderSegmentGroups();

    // Running takes 6 min per flat km, and 1 m of ascent counts as 7.92 flat metres.
    await expectGroupRows([
      'Distance: 2.00 km, Gain: 0 m, Estimated time: 12 min',
      'Distance: 3.00 km, Gain: 150 m, Estimated time: 25 min',
      'Distance: 5.00 km, Gain: 50 m, Estimated time: 32 min',
    ]);
    await expectFigure('Distance', '10.0 km');
    await expectFigure('Gain', '200 m');
    await expectFigure('Estimated time', '1 h 10 min');
  });

  it('estimates the times again for another activity', async () => {
    await renderSegmentGroups();
    await pressControl('Travel', 'radio');

    // 2, 3 and 5 km at 50 km/h.
    await expectGroupRows(['time: 2 min', 'time: 4 min', 'time: 6 min']);
  });

  it('shows no gain for a stage without elevations', async () => {
    const tracks = [RELAY_TRACKS[0], buildNorthboundPoints([undefined, undefined])];
    await renderSegmentGroups(buildGpxFixture({ tracks }));
    await expectGroupRows(['Gain: 0 m', 'Gain: —']);
  });

  it('marks a planned route that repeats the track as outside the totals', async () => {
    await renderSegmentGroups(
      buildGpxFixture({ routes: [RELAY_TRACKS[0]], tracks: [RELAY_TRACKS[0]] }),
    );
    const row = await screen.findByRole('button', { name: /Planned route, Not in totals$/ });
    expect(row).toHaveTextContent(/Planned route.*Not in totals/);
  });

  it('highlights the pressed stage on the map', async () => {
    await renderSegmentGroups();
    await pressControl(/^Stage 2,/);

    await waitFor(() => {
      const positions = getMapFeatures('kept-ends').flatMap(line => line.geometry.coordinates);
      expect(extent(positions, ([, lat]) => lat)).toEqual([
        expect.closeTo(offsetCoordinate(2000).lat, 5),
        expect.closeTo(offsetCoordinate(5000).lat, 5),
      ]);
    });
  });
});

describe('a list of 300 stages', () => {
  const tracks = Array.from({ length: 300 }, (_, index) =>
    buildNorthboundPoints([500, 500], 1000, index * 1000),
  );

  beforeEach(() => renderSegmentGroups(buildGpxFixture({ tracks })));

  it('shows the first five in the route sheet', async () => {
    await expectGroupRows(['Stage 1', 'Stage 2', 'Stage 3', 'Stage 4', 'Stage 5']);
  });

  it('mounts only the rows in view of the full list', async () => {
    await pressControl('Show 295 more');
    await screen.findByText('Stage 8');
    expect(getGroupRows().length).toBeLessThan(30);
  });

  it('finds a stage by its number', async () => {
    await pressControl('Show 295 more');
    await fillField('Search stages', '287');
    await expectGroupRows(['Stage 287']);
  });

  it('says when no stage matches the search', async () => {
    await pressControl('Show 295 more');
    await fillField('Search stages', 'glacier');
    expect(await screen.findByText('No matching stages')).toBeOnTheScreen();
  });

  it('closes the full list and fits the map to the pressed stage', async () => {
    await pressControl('Show 295 more');
    await pressControl(/^Stage 8,/);

    await waitFor(() => {
      const { lat } = getMapProps().targetCamera.center;
      expect(lat).toBeGreaterThan(offsetCoordinate(6000).lat);
      expect(lat).toBeLessThan(offsetCoordinate(8000).lat);
    });
    expect(screen.queryByLabelText('Search stages')).toBeNull();
  });
});
