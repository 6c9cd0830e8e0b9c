import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { importContent } from '../../../dev/standIns/importContent';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../test/fixtures/buildSegments';
import { buildStraightGpx } from '../../../test/fixtures/buildStraightGpx';
import {
  expectRouteMap,
  findRow,
  listRowNames,
  renderLibrary,
  runRowAction,
} from '../../../test/libraryActions';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { insertRoute, updateRoute } from '../../database/routeRepository';

const POINTS_WITHOUT_ELEVATION = buildNorthboundPoints([undefined, undefined], 1000);

function renderThreeRoutes() {
  return renderLibrary([
    buildStraightGpx('Stage 10', 2000),
    buildStraightGpx('Ötztal', 3000),
    buildStraightGpx('stage 9', 1000),
  ]);
}

describe('a row', () => {
  it('states the name, distance, gain, format and import date', async () => {
    await renderLibrary([buildStraightGpx('Ridge', 19_500)]);

    expect(await findRow('Ridge')).toHaveAccessibleName('Ridge, 19.5 km, gain 60 m, GPX, Today');
  });

  it('shows a dash for the gain of a route without elevation', async () => {
    await renderLibrary([buildGpxFixture({ tracks: [POINTS_WITHOUT_ELEVATION] })]);

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('shows the waypoint count of a route without lines', async () => {
    await renderLibrary([buildGpxFixture({ waypoints: POINTS_WITHOUT_ELEVATION })]);

    expect(screen.getByText('2 waypoints')).toBeOnTheScreen();
  });

  it('opens Route Map when pressed', async () => {
    await renderThreeRoutes();

    await userEvent.press(await findRow('Ötztal'));

    await expectRouteMap('Ötztal');
  });
});

describe('the import date on 9 January 2027 at 00:30', () => {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 9, 0, 30).getTime()));
  afterEach(() => jest.mocked(Date.now).mockRestore());

  it.each([
    ['Today', new Date(2027, 0, 9, 0, 0)],
    ['Yesterday', new Date(2027, 0, 8, 23, 59)],
    ['7 Jan', new Date(2027, 0, 7, 23, 59)],
    ['28 Dec 2026', new Date(2026, 11, 28, 12, 0)],
  ])('reads "%s"', async (expectedText, importDate) => {
    const adapters = await createTestAdapters();
    const { route } = await importContent(adapters, 'ridge.gpx', buildStraightGpx('Ridge'));
    await updateRoute(adapters.database, route.id, { importedAt: importDate.toISOString() });

    await renderApp(adapters);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('sorting', () => {
  beforeEach(renderThreeRoutes);

  it('starts with the latest import', () => {
    expect(listRowNames()).toEqual(['stage 9', 'Ötztal', 'Stage 10']);
  });

  it('orders names alphabetically and their numbers by value', async () => {
    await pressControl('Name', 'radio');

    expect(listRowNames()).toEqual(['Ötztal', 'stage 9', 'Stage 10']);
  });

  it('puts the longest route first', async () => {
    await pressControl('Distance', 'radio');

    expect(listRowNames()).toEqual(['Ötztal', 'Stage 10', 'stage 9']);
  });

  it('flips the direction on a second press', async () => {
    await pressControl('Distance', 'radio');
    await pressControl('Distance', 'radio');

    expect(listRowNames()).toEqual(['stage 9', 'Stage 10', 'Ötztal']);
  });
});

describe('search', () => {
  beforeEach(renderThreeRoutes);

  it('ignores case and accents', async () => {
    await fillField('Search routes', 'oTZ');

    expect(listRowNames()).toEqual(['Ötztal']);
  });

  it('counts the matches', async () => {
    await fillField('Search routes', 'stage');

    expect(screen.getByText('2 routes')).toBeOnTheScreen();
  });

  it('offers to show all routes when none matches', async () => {
    await fillField('Search routes', 'Dolomites');
    expect(screen.getByText('No matching routes')).toBeOnTheScreen();

    await pressControl('Show all routes');

    await waitFor(() => expect(listRowNames()).toHaveLength(3));
  });
});

describe('deletion', () => {
  it('keeps the route when the confirmation is cancelled', async () => {
    const { database } = await renderLibrary([buildStraightGpx('Ridge')]);

    await runRowAction('Ridge', 'delete');
    await pressControl('Cancel');

    expect(await database.execute('SELECT name FROM routes')).toEqual([{ name: 'Ridge' }]);
  });

  it('returns to the empty state after the last route', async () => {
    await renderLibrary([buildStraightGpx('Ridge')]);

    await runRowAction('Ridge', 'delete');
    await pressControl('Delete');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('reports a failure and keeps the route', async () => {
    const { fileSystem } = await renderLibrary([buildStraightGpx('Ridge')]);
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('EIO'));

    await runRowAction('Ridge', 'delete');
    await pressControl('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Nothing was changed/);
    expect(listRowNames()).toEqual(['Ridge']);
  });
});

describe('loading', () => {
  it('recovers from a failure with Retry', async () => {
    const adapters = await createTestAdapters();
    await importContent(adapters, 'ridge.gpx', buildStraightGpx('Ridge'));
    await adapters.database.execute('ALTER TABLE routes RENAME TO unavailable');
    await renderApp(adapters);
    await screen.findByText('Your routes could not be loaded');

    await adapters.database.execute('ALTER TABLE unavailable RENAME TO routes');
    await pressControl('Retry');

    expect(await findRow('Ridge')).toBeOnTheScreen();
  });

  it('renders only the rows near the viewport of 1,000 routes', async () => {
    const adapters = await createTestAdapters();
    const { route } = await importContent(adapters, 'ridge.gpx', buildStraightGpx('Ridge'));
    for (let index = 1; index < 1000; index++) {
      await insertRoute(adapters.database, { ...route, id: `${index}`, name: `Route ${index}` });
    }

    await renderApp(adapters);
    await findRow('Route 999');

    expect(screen.getByText('1,000 routes')).toBeOnTheScreen();
    expect(listRowNames().length).toBeLessThan(30);
  });
});
