import { screen, waitFor } from '@testing-library/react-native';
import { getMapFeatures, getMapMarker, getMapProps, panMap } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { chooseStart, HILL_RUN_GPX, openPlan, setClock } from '../../../test/planActions';
import {
  expectFigure,
  fillField,
  pressControl,
  renderRoute,
  restartApp,
} from '../../../test/renderApp';
import type { TestAdapters } from '../../../test/createTestAdapters';
import { loadRoutes } from '../../services/loadRoutes';

async function renderPlan(content = HILL_RUN_GPX) {
  const { adapters } = await renderRoute(content);
  await openPlan();
  return adapters;
}

async function reopenPlan(adapters: TestAdapters) {
  await restartApp(adapters);
  await pressControl(/^Hill run/);
  await openPlan();
}

function expectCameraLongitude(expectedLon: number) {
  return waitFor(() => expect(getMapProps().targetCamera.center.lon).toBeCloseTo(expectedLon, 4));
}

beforeEach(() => setClock('2027-06-12T05:12Z'));

describe('the estimate', () => {
  it('shows the estimate below the statistics and leaves Duration empty', async () => {
    await renderRoute(HILL_RUN_GPX);
    expect(await screen.findByText('About 1 h 10 min running')).toBeOnTheScreen();
    await expectFigure('Duration', '—');
  });

  it('follows the chosen activity', async () => {
    await renderPlan();
    await pressControl('Travel', 'radio');
    await expectFigure('Estimated time', '12 min');
  });

  it('saves the activity without counting it as an edit', async () => {
    const adapters = await renderPlan();
    await pressControl('Cycling', 'radio');
    await screen.findByRole('radio', { name: 'Cycling', checked: true });
    expect(await loadRoutes(adapters)).toMatchObject([{ activityHint: 'cycling', editVersion: 0 }]);
  });

  it('keeps the activity and reports the error when saving fails', async () => {
    const adapters = await renderPlan();
    jest.spyOn(adapters.database, 'transaction').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('Cycling', 'radio');
    await screen.findByText(/^Could not save/);
    expect(screen.getByRole('radio', { name: 'Running' })).toBeChecked();
  });

  it('remembers a changed speed after a restart', async () => {
    const adapters = await renderPlan();
    await pressControl('Increase Speed on the flat');
    await expectFigure('Speed on the flat', '10.5 km/h');
    await reopenPlan(adapters);
    await expectFigure('Estimated time', '1 h 6 min');
  });
});

describe('the start time', () => {
  it('is saved as a time on the clock of the route', async () => {
    const adapters = await renderPlan();
    await chooseStart(/^Sunday/, 'Hour 10', '10:30');
    expect(await loadRoutes(adapters)).toMatchObject([
      { plannedStartAt: '2027-06-13T08:30:00.000Z' },
    ]);
  });

  it('offers no hour that has passed', async () => {
    await renderPlan();
    await pressControl('Start time');
    expect(await screen.findByRole('radio', { name: 'Hour 06' })).toBeDisabled();
  });

  it('warns of a finish after dark', async () => {
    await renderPlan();
    await chooseStart('Hour 21');
    expect(await screen.findByText(/^You finish after dark/)).toBeOnTheScreen();
  });

  it('names the day of a finish after midnight', async () => {
    await renderPlan();
    await chooseStart('Hour 23');
    await expectFigure('Finish · Sun', '00:10');
  });

  it('is ignored once it has passed', async () => {
    const adapters = await renderPlan();
    await chooseStart('Hour 09');
    setClock('2027-06-12T07:01Z');
    await reopenPlan(adapters);
    expect(await screen.findByRole('button', { name: 'Start time' })).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderPlan();
    await chooseStart('Hour 09');
    await pressControl('Sat 09:00');
    await pressControl('Remove');
    expect(await screen.findByRole('button', { name: 'Start time' })).toBeOnTheScreen();
  });
});

describe('climbs', () => {
  it('shows a category only for cycling', async () => {
    await renderPlan();
    expect(await screen.findByRole('button', { name: /^2.00 km at 10.0%/ })).not.toHaveTextContent(
      /CAT/,
    );
    await pressControl('Cycling', 'radio');
    expect(await screen.findByText('CAT 3')).toBeOnTheScreen();
  });

  it('has no Climbs section without elevation', async () => {
    await renderPlan(
      buildGpxFixture({ tracks: [buildNorthboundPoints([undefined, undefined], 4200)] }),
    );
    await expectFigure('Estimated time', '1 h');
    expect(screen.queryByText('Climbs')).toBeNull();
  });
});

describe('a selected climb', () => {
  beforeEach(async () => {
    await renderPlan();
    await pressControl(/^2.00 km at 10.0%/);
  });

  it('is the only coloured part of the line', async () => {
    await waitFor(() => expect(getMapFeatures('kept-ends')).not.toEqual([]));
  });

  it('has a halo under an overlay', async () => {
    await pressControl('Slope', 'switch');

    await waitFor(() => expect(getMapFeatures('highlight-ends')).not.toEqual([]));
  });

  it("hides the whole route's estimate", async () => {
    await screen.findByRole('heading', { name: '2.00 km at 10.0%' });

    await pressControl('Show all details');

    expect(screen.queryByRole('button', { name: /^Plan:/ })).toBeNull();
  });

  it('lowers the sheet to the profile', async () => {
    expect(await screen.findByRole('button', { name: 'Show all details' })).toBeOnTheScreen();
  });

  it('is named above the profile', async () => {
    expect(await screen.findByRole('heading', { name: '2.00 km at 10.0%' })).toBeOnTheScreen();
  });

  it('is replaced by the statistics when it is cleared', async () => {
    await pressControl('Clear selection');
    await expectFigure('Distance', '10.0 km');
  });
});

describe('the itinerary', () => {
  const manyWaypointsGpx = buildGpxFixture({
    waypoints: Array.from({ length: 500 }, (_, index) => ({
      ...offsetCoordinate(0, index * 100),
      name: `Hütte ${index}`,
    })),
  });

  it('gives a stop its distance, elevation, gain and elapsed time', async () => {
    await renderPlan();
    expect(
      await screen.findByRole('button', { name: 'Hut, 6.00 km, 1,000 m, +200 m, 46 min' }),
    ).toBeOnTheScreen();
  });

  it('moves the map to a waypoint off the route', async () => {
    await renderPlan();
    await pressControl(/^47\.02698, /);
    await expectCameraLongitude(offsetCoordinate(3000, 2000).lon);
  });

  it('returns to the same waypoint after the map was moved', async () => {
    await renderPlan();
    await pressControl(/^Hut, /);
    await waitFor(() => expect(getMapProps().targetCamera.zoom).toBe(14));
    await panMap({ center: { lat: 40, lon: 0 }, zoom: 5 });
    await pressControl('Back to the list');
    const previousCamera = getMapProps().targetCamera;
    await pressControl(/^Hut, /);
    await waitFor(() => expect(getMapProps().targetCamera).not.toBe(previousCamera));
  });

  it('adds a waypoint halfway along the route', async () => {
    await renderPlan();
    await pressControl('Add waypoint');
    await waitFor(() =>
      expect(getMapMarker('edited-waypoint').coordinate.lat).toBeCloseTo(
        offsetCoordinate(5000).lat,
        4,
      ),
    );
  });

  it('adds a waypoint at the centre of a route that has no line', async () => {
    await renderPlan(manyWaypointsGpx);
    await pressControl('Add waypoint');
    await waitFor(() =>
      expect(getMapMarker('edited-waypoint').coordinate.lon).toBeCloseTo(
        offsetCoordinate(0, 24_950).lon,
        4,
      ),
    );
  });

  it('mounts only the first rows of a long list', async () => {
    await renderPlan(manyWaypointsGpx);
    await screen.findByRole('button', { name: 'Show 490 more' });
    expect(screen.getAllByHintText('Shows it on the map')).toHaveLength(10);
  });

  it('finds one waypoint among hundreds and moves the map to it', async () => {
    await renderPlan(manyWaypointsGpx);
    await pressControl('Search waypoints');
    await screen.findByRole('searchbox');
    await fillField('Search waypoints', 'hutte 437');
    await pressControl(/Hütte 437/);
    await expectCameraLongitude(offsetCoordinate(0, 43_700).lon);
  });

  it('keeps the search after a result has been shown on the map', async () => {
    await renderPlan(manyWaypointsGpx);
    await pressControl('Search waypoints');
    await screen.findByRole('searchbox');
    await fillField('Search waypoints', 'hutte 43');
    await pressControl(/Hütte 431/);
    await pressControl('Back to the list');
    await pressControl('Search for “hutte 43” again');
    expect(await screen.findByRole('button', { name: /Hütte 432/ })).toBeOnTheScreen();
  });
});
