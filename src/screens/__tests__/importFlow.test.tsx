import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestAdapters } from '../../../test/createTestAdapters';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildStraightGpx } from '../../../test/fixtures/buildStraightGpx';
import {
  expectRouteMap,
  listRowNames,
  pickFiles,
  renderLibrary,
} from '../../../test/libraryActions';
import { pressControl } from '../../../test/renderApp';
import { suspendNextCall } from '../../../test/suspendNextCall';
import { loadRoutes } from '../../services/loadRoutes';

const STORED_GPX = buildStraightGpx('Ridge');
const NEW_GPX = buildStraightGpx('Valley');

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await renderLibrary([STORED_GPX]);
  // Leaves only the files that a test picks in this directory.
  await adapters.fileSystem.remove('/external');
});

async function listStoredNames() {
  return (await loadRoutes(adapters)).map(route => route.name);
}

async function expectTemporaryCopiesRemoved() {
  await waitFor(() => expect(adapters.fileSystem.listFiles('/external')).toEqual([]));
}

describe('the picker', () => {
  it('leaves the Library in view when it is dismissed', async () => {
    await pickFiles(adapters, {});

    expect(listRowNames()).toEqual(['Ridge']);
  });

  it('has its failure reported', async () => {
    adapters.documentPicker.pickFiles.mockRejectedValue(new Error('No activity'));

    await pressControl('Import');

    expect(await screen.findByRole('alert')).toHaveTextContent(/file picker could not be opened/);
  });
});

describe('one file', () => {
  it('shows the progress of the current phase', async () => {
    suspendNextCall(adapters.fileSystem, 'moveFile');

    await pickFiles(adapters, { 'valley.gpx': NEW_GPX });

    const progressBar = await screen.findByRole('progressbar', { name: 'Saving the route…' });
    expect(progressBar).toHaveAccessibilityValue({ now: 90 });
  });

  it.each([
    ['Unsupported file type', /GPX, KML and KMZ/, 'run.fit', NEW_GPX],
    ['File could not be read', /is empty/, 'empty.gpx', ''],
    ['No route data found', /no tracks, routes or waypoints/, 'blank.gpx', '<gpx/>'],
  ])('explains "%s"', async (heading, explanation, fileName, content) => {
    await pickFiles(adapters, { [fileName]: content });

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('says how many points were skipped', async () => {
    const points = [47, 91, 92, 47.01].map(lat => ({ lat, lon: 11 }));

    await pickFiles(adapters, { 'valley.gpx': buildGpxFixture({ tracks: [points] }) });

    expect(await screen.findByText('Skipped 2 points without a valid position.')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('closes the sheet without waiting for a slow copy', async () => {
    suspendNextCall(adapters.fileSystem, 'copyFile');
    await pickFiles(adapters, { 'valley.gpx': NEW_GPX });

    await pressControl('Cancel');

    await waitFor(() => expect(listRowNames()).toEqual(['Ridge']));
  });

  it('stores none of the remaining files', async () => {
    const resumeCopy = suspendNextCall(adapters.fileSystem, 'copyFile');
    await pickFiles(adapters, { 'valley.gpx': NEW_GPX, 'lake.gpx': buildStraightGpx('Lake') });

    await pressControl('Cancel');
    resumeCopy();

    await expectTemporaryCopiesRemoved();
    expect(await listStoredNames()).toEqual(['Ridge']);
  });

  it('reports and lists a route whose commit had already begun', async () => {
    const resumeCommit = suspendNextCall(adapters.fileSystem, 'moveFile');
    await pickFiles(adapters, { 'valley.gpx': NEW_GPX, 'lake.gpx': buildStraightGpx('Lake') });
    await waitFor(() => expect(adapters.fileSystem.moveFile).toHaveBeenCalled());

    await pressControl('Cancel');
    resumeCommit();

    await screen.findByText('Import cancelled. 1 route was already saved.');
    await waitFor(() => expect(listRowNames()).toEqual(['Valley', 'Ridge']));
  });
});

describe('an already imported file', () => {
  beforeEach(async () => {
    await pickFiles(adapters, { 'copy.gpx': STORED_GPX });
    await screen.findByRole('heading', { name: 'Already in your Library' });
  });

  it('opens the existing route without storing another', async () => {
    await pressControl('Open existing');

    await expectRouteMap('Ridge');
    expect(await listStoredNames()).toEqual(['Ridge']);
  });

  it('is stored once more for a double press on "Import again"', async () => {
    const button = screen.getByRole('button', { name: 'Import again' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await expectRouteMap('Ridge');
    expect(await listStoredNames()).toEqual(['Ridge', 'Ridge']);
  });

  it('has its temporary copy removed when the sheet closes', async () => {
    await pressControl('Close');

    await expectTemporaryCopiesRemoved();
  });
});

describe('several files', () => {
  beforeEach(async () => {
    await pickFiles(adapters, {
      'notes.gpx': 'garbage',
      'copy.gpx': STORED_GPX,
      'valley.gpx': NEW_GPX,
    });
    await screen.findByRole('heading', { name: 'Imported 1 of 3 files' });
  });

  it('shows a result for each file', () => {
    expect(screen.getByText(/^File could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('Already in your Library')).toBeOnTheScreen();
    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });

  it('lists the saved route in the Library after Done', async () => {
    await pressControl('Done');

    await waitFor(() => expect(listRowNames()).toEqual(['Valley', 'Ridge']));
  });

  it('opens a saved route from its result', async () => {
    await pressControl(/Valley/);

    await expectRouteMap('Valley');
  });

  it('updates the result of a duplicate that is imported again', async () => {
    await pressControl('Import again');

    expect(await screen.findByRole('heading', { name: 'Imported 2 of 3 files' })).toBeOnTheScreen();
  });

  it('removes every temporary copy after Done', async () => {
    await pressControl('Done');

    await expectTemporaryCopiesRemoved();
  });
});
