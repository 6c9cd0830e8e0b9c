import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestAdapters, type TestAdapters } from '../createTestAdapters';
import { longPressMap } from '../FakeMapView';
import { buildStraightGpx } from '../fixtures/buildStraightGpx';
import {
  expectRouteMap,
  listRowNames,
  pickFiles,
  renderLibrary,
  runRowAction,
} from '../libraryActions';
import { fillField, pressControl, renderApp, renderRoute } from '../renderApp';
import { suspendNextCall } from '../suspendNextCall';

const STORED_GPX = buildStraightGpx('Ridge');
const SHARED_GPX = buildStraightGpx('Valley');

/** Shares a file as a messenger does, without an extension or a size. */
function shareFile({ fileSystem, incomingFiles }: TestAdapters, content = SHARED_GPX) {
  const file = fileSystem.addExternalFile('DOC-20270108-WA0003', content);
  incomingFiles.shareFiles([{ ...file, sizeBytes: null }]);
  return file;
}

async function expectSharedFileToWait(adapters: TestAdapters) {
  const copyFile = jest.spyOn(adapters.fileSystem, 'copyFile');
  const { path } = await act(async () => shareFile(adapters));
  expect(copyFile).not.toHaveBeenCalledWith(path, expect.anything());
}

describe('a shared file without an extension', () => {
  it('opens on a cold start', async () => {
    const adapters = await createTestAdapters();
    shareFile(adapters);

    await renderApp(adapters);

    await expectRouteMap('Valley');
  });

  it('opens on a warm start', async () => {
    const adapters = await renderApp();
    await screen.findByText('No routes yet');

    shareFile(adapters);

    await expectRouteMap('Valley');
  });

  it('replaces the open route, so that Back leads to the Library', async () => {
    const { adapters } = await renderRoute(STORED_GPX);
    shareFile(adapters);
    await expectRouteMap('Valley');

    await pressControl('Back');

    await waitFor(() => expect(listRowNames()).toEqual(['Valley', 'Ridge']));
  });

  it('returns to the Library when its error sheet is closed', async () => {
    const { adapters } = await renderRoute(STORED_GPX);
    shareFile(adapters, 'garbage');

    await userEvent.press(await screen.findByText('Close'));

    await waitFor(() => expect(listRowNames()).toEqual(['Ridge']));
  });
});

describe('the import queue', () => {
  it('waits until the result of another import is dismissed', async () => {
    const adapters = await renderApp();
    const resumeCopy = suspendNextCall(adapters.fileSystem, 'copyFile');
    await pickFiles(adapters, { 'notes.gpx': 'garbage' });

    await expectSharedFileToWait(adapters);
    resumeCopy();
    await userEvent.press(await screen.findByText('Close'));

    await expectRouteMap('Valley');
  });

  it('waits for an open dialog', async () => {
    const adapters = await renderLibrary([STORED_GPX]);
    await runRowAction('Ridge', 'delete');

    await expectSharedFileToWait(adapters);
    await pressControl('Cancel');

    await expectRouteMap('Valley');
  });

  it('waits for a write', async () => {
    const adapters = await renderLibrary([STORED_GPX]);
    const resumeWrite = suspendNextCall(adapters.fileSystem, 'moveFile');
    await runRowAction('Ridge', 'delete');
    await pressControl('Delete');

    await expectSharedFileToWait(adapters);
    resumeWrite();

    await expectRouteMap('Valley');
  });

  it('waits for an unsaved edit', async () => {
    const { adapters } = await renderRoute(STORED_GPX);
    await longPressMap({ lat: 47.005, lon: 11.001 });
    await fillField('Name', 'Spring');

    await expectSharedFileToWait(adapters);
    await pressControl('Save');

    await expectRouteMap('Valley');
    expect(await adapters.database.execute('SELECT name FROM waypoints')).toEqual([
      { name: 'Spring' },
    ]);
  });
});

it('explains a share that holds no file that the app may open', async () => {
  const { incomingFiles } = await renderApp();

  incomingFiles.shareFiles([{ path: null, name: null, sizeBytes: null, isTemporaryCopy: false }]);

  expect(await screen.findByText(/could not get the file/)).toBeOnTheScreen();
});
