import { waitFor } from '@testing-library/react-native';
import { getOriginalPath } from '../../src/services/storage/paths';
import { buildGpxFixture } from '../fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../fixtures/buildSegments';
import { pressControl, renderRoute } from '../renderApp';
import { chooseMenuItem, expectEditorClosed } from '../routeMenu';

const IMPORTED_BYTES = Buffer.from(
  `\ufeff${buildGpxFixture({ name: 'Höhenweg', tracks: [buildNorthboundPoints([100, 110, 120, 130, 140])] })}\r\n`,
);

async function trimAndExport() {
  const { adapters, detail } = await renderRoute(IMPORTED_BYTES);
  const { fileSystem, shareSheet } = adapters;
  await chooseMenuItem('Trim');
  await pressControl('Increase Start');
  await pressControl('Decrease End');
  await pressControl('Apply');
  await expectEditorClosed();
  await chooseMenuItem('Export');
  await pressControl('GPX', 'radio');
  await pressControl('Export');
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  return {
    original: fileSystem.getFile(getOriginalPath(fileSystem, detail.route)),
    exported: fileSystem.getFile(shareSheet.shareFile.mock.calls[0][0].path),
  };
}

describe('acceptance check 7: original unchanged', () => {
  it('keeps the stored original byte-identical to the imported file', async () => {
    const { original } = await trimAndExport();
    expect(Buffer.from(await original.arrayBuffer())).toEqual(IMPORTED_BYTES);
  });

  it('exports only the points that the trim kept', async () => {
    const { exported } = await trimAndExport();
    const elevations = [...(await exported.text()).matchAll(/<ele>(.+?)<\/ele>/g)].map(match =>
      Number(match[1]),
    );
    expect(elevations).toEqual([110, 120, 130]);
  });
});
