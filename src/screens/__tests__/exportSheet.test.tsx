import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../test/fixtures/buildSegments';
import type { TestAdapters } from '../../../test/createTestAdapters';
import { readSharedFile } from '../../../test/readSharedFile';
import { fillField, pressControl, renderRoute } from '../../../test/renderApp';
import { chooseMenuItem } from '../../../test/routeMenu';

const [FIRST_POINT, ...OTHER_POINTS] = buildNorthboundPoints(Array(600).fill(500), 10);
/** Only the first of its 600 points has a time. */
const GPX = buildGpxFixture({
  name: 'Tour',
  tracks: [[{ ...FIRST_POINT, time: '2025-06-01T10:00:00Z' }, ...OTHER_POINTS]],
  waypoints: [{ ...FIRST_POINT, name: 'Hut' }],
});

async function openExportSheet(gpx = GPX) {
  const { adapters } = await renderRoute(gpx, 'activity_17.gpx');
  await chooseMenuItem('Export');
  await screen.findByText(/points · /);
  return adapters;
}

/** Holds every file write until the returned function is called. */
function suspendWrites({ fileSystem }: TestAdapters) {
  let resumeWrites = () => {};
  const resumption = new Promise<void>(resolve => (resumeWrites = resolve));
  jest.spyOn(fileSystem, 'appendBase64').mockReturnValue(resumption);
  return resumeWrites;
}

it('shows what the file will hold', async () => {
  await openExportSheet();
  expect(screen.getByText(/^600 points · 1 waypoint · /)).toBeOnTheScreen();
});

it('shares a GPX file named after the route by default', async () => {
  const adapters = await openExportSheet();
  await pressControl('Export');
  expect(await readSharedFile(adapters)).toMatchObject({ name: 'Tour.gpx' });
});

it('exports once for a double tap', async () => {
  const adapters = await openExportSheet();
  const button = screen.getByRole('button', { name: 'Export' });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(screen.queryByLabelText('File name')).not.toBeOnTheScreen());
  expect(adapters.fileSystem.listFiles(adapters.fileSystem.temporaryDirectory)).toHaveLength(1);
});

it('keeps the typed name when the share sheet is dismissed', async () => {
  const adapters = await openExportSheet();
  adapters.shareSheet.shareFile.mockResolvedValue(false);
  await fillField('File name', 'Sunday');
  await pressControl('Export');
  await readSharedFile(adapters);
  await pressControl('Save to files');
  expect(await screen.findByText('Saved “Sunday.gpx”')).toBeOnTheScreen();
});

it('shares the original file under its original name', async () => {
  const adapters = await openExportSheet();
  await pressControl('Share original file');
  expect(await readSharedFile(adapters)).toMatchObject({ name: 'activity_17.gpx', text: GPX });
});

it('warns about dropped times only once KML is chosen', async () => {
  await openExportSheet();
  expect(screen.queryByText(/Some points have no time/)).not.toBeOnTheScreen();
  await pressControl(/^KML$/, 'radio');
  expect(await screen.findByText(/Some points have no time/)).toBeOnTheScreen();
});

describe('file name', () => {
  it('shows an error while it is empty', async () => {
    await openExportSheet();
    await fillField('File name', '  ');
    expect(await screen.findByText('Name is required')).toBeOnTheScreen();
  });

  it('blocks the export while it is empty', async () => {
    const adapters = await openExportSheet();
    await fillField('File name', '  ');
    await pressControl('Export');
    await fillField('File name', 'Sunday');
    await pressControl('Export');
    expect(await readSharedFile(adapters)).toMatchObject({ name: 'Sunday.gpx' });
  });

  it('shows the name that the file gets when it differs from the typed one', async () => {
    await openExportSheet();
    await fillField('File name', 'Ride #1/2.gpx');
    expect(await screen.findByText('The file will be named “Ride 1-2.gpx”')).toBeOnTheScreen();
  });
});

describe('Save to files', () => {
  it('confirms the saved file', async () => {
    await openExportSheet();
    await pressControl('Save to files');
    expect(await screen.findByText('Saved “Tour.gpx”')).toBeOnTheScreen();
  });

  it('keeps the sheet usable when the picker is cancelled', async () => {
    const adapters = await openExportSheet();
    adapters.documentPicker.saveFile.mockResolvedValue(false);
    await pressControl('Save to files');
    await waitFor(() => expect(adapters.documentPicker.saveFile).toHaveBeenCalled());
    await pressControl('Export');
    await readSharedFile(adapters);
    expect(screen.queryByText(/^Saved/)).not.toBeOnTheScreen();
  });
});

describe('a slow or failed write', () => {
  it('shows progress', async () => {
    suspendWrites(await openExportSheet());
    await pressControl('Export');
    expect(await screen.findByRole('progressbar', { name: 'Writing the file…' })).toBeOnTheScreen();
  });

  it('disables the form, whose changes would not reach the file', async () => {
    suspendWrites(await openExportSheet());
    await pressControl('Export');
    await screen.findByRole('progressbar', { name: 'Writing the file…' });
    expect(screen.queryByRole('radio', { name: 'KMZ' })).not.toBeOnTheScreen();
  });

  it('shares nothing and reports no error after Cancel', async () => {
    const adapters = await openExportSheet();
    const resumeWrites = suspendWrites(adapters);
    await pressControl('Export');
    await pressControl('Cancel');
    resumeWrites();
    await screen.findByRole('button', { name: 'Export' });
    expect(adapters.shareSheet.shareFile).not.toHaveBeenCalled();
    expect(screen.queryByText(/could not be exported/)).not.toBeOnTheScreen();
  });

  it('reports a failure and succeeds on the next attempt', async () => {
    const adapters = await openExportSheet();
    jest.spyOn(adapters.fileSystem, 'appendBase64').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Export');
    expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
    await pressControl('Export');
    expect(await readSharedFile(adapters)).toMatchObject({ name: 'Tour.gpx' });
  });
});

describe('Options', () => {
  it('is absent when no option applies', async () => {
    await openExportSheet(buildGpxFixture({ name: 'Tour', tracks: [OTHER_POINTS.slice(0, 2)] }));
    expect(screen.queryByRole('button', { name: 'Options' })).not.toBeOnTheScreen();
  });

  it('exports as many points as it shows for a limit', async () => {
    const adapters = await openExportSheet();
    await pressControl('Options');
    await pressControl('500', 'radio');
    expect(await screen.findByText('Keeps the shape with 500 of 600 points')).toBeOnTheScreen();
    await pressControl('Export');
    expect((await readSharedFile(adapters)).text.match(/<trkpt/g)).toHaveLength(500);
  });

  it.each([
    ['Leave out waypoints', '<wpt'],
    ['Leave out timestamps', '<time'],
  ])('applies "%s"', async (label, omittedTag) => {
    const adapters = await openExportSheet();
    await pressControl('Options');
    await pressControl(label, 'switch');
    await pressControl('Export');
    expect((await readSharedFile(adapters)).text).not.toContain(omittedTag);
  });
});
