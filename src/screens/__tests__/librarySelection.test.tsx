import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import type { TestAdapters } from '../../../test/createTestAdapters';
import { buildStraightGpx } from '../../../test/fixtures/buildStraightGpx';
import {
  expectRouteMap,
  findRow,
  listRowNames,
  renderLibrary,
  runRowAction,
} from '../../../test/libraryActions';
import { expectFigure, fillField, pressBackButton, pressControl } from '../../../test/renderApp';
import { loadRouteDetail, loadRoutes } from '../../services/loadRoutes';

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await renderLibrary([
    buildStraightGpx('Day 1', 1000),
    buildStraightGpx('Day 2', 2000),
    buildStraightGpx('Ridge', 4000),
  ]);
});

async function selectRoutes(...routeNames: string[]) {
  await pressControl('Select routes');
  for (const routeName of routeNames) {
    await pressControl(new RegExp(`^${routeName},`), 'checkbox');
  }
}

describe('selection mode', () => {
  it('starts with a long-press, which selects that row', async () => {
    fireEvent(await findRow('Ridge'), 'longPress');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Ridge/);
  });

  it('starts with the select accessibility action', async () => {
    await runRowAction('Ridge', 'select');

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });

  it('deselects a row on a second press', async () => {
    await selectRoutes('Day 1', 'Ridge', 'Day 1');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Ridge/);
  });

  it('ends with the Android back button', async () => {
    await selectRoutes('Ridge');

    await pressBackButton();

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('limits "Select all" to the routes that match the search', async () => {
    await fillField('Search routes', 'day');
    await selectRoutes();

    await pressControl('Select all');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  it('deletes the selected routes after one confirmation', async () => {
    await selectRoutes('Day 1', 'Ridge');

    await pressControl('Delete');
    await screen.findByText('Delete 2 routes?');
    await pressControl('Delete');

    await waitFor(() => expect(listRowNames()).toEqual(['Day 2']));
  });

  it('exports all routes as one ZIP of GPX files', async () => {
    await selectRoutes();
    await pressControl('Select all');

    await pressControl('Export ZIP');
    await pressControl('Export');

    await waitFor(() => expect(adapters.shareSheet.shareFile).toHaveBeenCalled());
    const [{ path }] = adapters.shareSheet.shareFile.mock.calls[0];
    const bytes = Buffer.from(await adapters.fileSystem.getFile(path).arrayBuffer());
    const { files } = await JSZip.loadAsync(bytes);
    expect(Object.keys(files).sort()).toEqual(['Day 1.gpx', 'Day 2.gpx', 'Ridge.gpx']);
  });
});

describe('merge', () => {
  async function listMergedSegmentNames() {
    await screen.findByText('Routes merged');
    const [latestRoute] = await loadRoutes(adapters);
    const detail = await loadRouteDetail(adapters, latestRoute.id);
    return detail!.segments.map(segment => segment.name);
  }

  it('needs two routes', async () => {
    await selectRoutes('Ridge');

    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });

  it('opens a new route with the entered name and the total distance', async () => {
    await selectRoutes('Day 1', 'Day 2');
    await pressControl('Merge');

    await fillField('Name of the new route', ' Weekend ');
    await pressControl('Merge');

    await expectRouteMap('Weekend');
    await expectFigure('Distance', '3.00 km');
  });

  it('joins the routes in the order of selection', async () => {
    await selectRoutes('Day 2', 'Ridge', 'Day 1');
    await pressControl('Merge');

    await pressControl('Merge');

    expect(await listMergedSegmentNames()).toEqual(['Day 2', 'Ridge', 'Day 1']);
  });

  it('joins the routes in the order set with the arrows', async () => {
    await selectRoutes('Day 2', 'Ridge', 'Day 1');
    await pressControl('Merge');

    await pressControl('Move Day 1 up');
    await pressControl('Move Day 2 down');
    await pressControl('Merge');

    expect(await listMergedSegmentNames()).toEqual(['Day 1', 'Day 2', 'Ridge']);
  });

  it('suggests a name that follows the order', async () => {
    await selectRoutes('Day 2', 'Day 1');
    await pressControl('Merge');

    await pressControl('Move Day 1 up');

    expect(await screen.findByDisplayValue('Day 1 + Day 2')).toBeOnTheScreen();
  });

  it('keeps a typed name when the order changes', async () => {
    await selectRoutes('Day 2', 'Day 1');
    await pressControl('Merge');

    await fillField('Name of the new route', 'Weekend');
    await pressControl('Move Day 1 up');
    await pressControl('Merge');

    await expectRouteMap('Weekend');
  });

  it('rejects a blank name', async () => {
    await selectRoutes('Day 1', 'Day 2');
    await pressControl('Merge');

    await fillField('Name of the new route', '  ');
    await pressControl('Merge');

    expect(await screen.findByText('Name is required')).toBeOnTheScreen();
  });

  it('keeps the sheet open when the write fails', async () => {
    jest.spyOn(adapters.fileSystem, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    await selectRoutes('Day 1', 'Day 2');
    await pressControl('Merge');

    await pressControl('Merge');

    await screen.findByText(/Could not save/);
    expect(screen.getByRole('heading', { name: 'Merge 2 routes' })).toBeOnTheScreen();
  });
});
