import { Platform, TurboModuleRegistry } from 'react-native';
import RNFS from 'react-native-fs';
import { nativeDocumentPicker } from '../nativeDocumentPicker';

// Only the native modules are mocked, so the library's own option checks and error codes apply.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const actual = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const modules: Record<string, object> = {
    RNDocumentPicker: { pick: jest.fn(), writeDocuments: jest.fn() },
    ContentUris: { queryMetadata: jest.fn() },
  };
  return { ...actual, getEnforcing: (name: string) => modules[name] ?? actual.getEnforcing(name) };
});
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/app/Caches',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

const picker = TurboModuleRegistry.getEnforcing<Record<string, jest.Mock>>('RNDocumentPicker');
const contentUris = TurboModuleRegistry.getEnforcing<Record<string, jest.Mock>>('ContentUris');

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('pickFiles', () => {
  it('asks for copies of several files of any type', async () => {
    picker.pick.mockResolvedValue([]);
    await nativeDocumentPicker.pickFiles();
    expect(picker.pick).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode: 'import', allowMultiSelection: true, type: ['public.item'] }),
    );
  });

  it('moves an iOS copy out of tmp, where the system deletes it', async () => {
    picker.pick.mockResolvedValue([{ uri: 'file:///private/var/app/tmp/K%C3%BChtai%20%231.gpx' }]);
    const [{ path }] = await nativeDocumentPicker.pickFiles();
    expect(RNFS.moveFile).toHaveBeenLastCalledWith('/var/app/tmp/Kühtai #1.gpx', path);
  });

  it('returns an iOS document as a temporary copy with its name and size', async () => {
    picker.pick.mockResolvedValue([{ uri: 'file:///tmp/a.gpx', name: 'a.gpx', size: 9 }]);
    const path = expect.stringMatching('^/app/Caches/transfers/');
    expect(await nativeDocumentPicker.pickFiles()).toEqual([
      { path, name: 'a.gpx', sizeBytes: 9, isTemporaryCopy: true },
    ]);
  });

  it('gives a path only to the iOS copies that could be moved', async () => {
    picker.pick.mockResolvedValue([{ uri: 'file:///tmp/a.gpx' }, { uri: 'file:///tmp/b.gpx' }]);
    jest.mocked(RNFS.moveFile).mockRejectedValueOnce(new Error('ENOENT'));
    const files = await nativeDocumentPicker.pickFiles();
    expect(files.map(file => file.path)).toEqual([null, expect.any(String)]);
  });

  it('gives a path only to the Android URIs that the native module accepts', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const uris = ['content://downloads/msf%3A12', 'file:///data/data/app/files/library/a.gpx'];
    picker.pick.mockResolvedValue(uris.map(uri => ({ uri })));
    contentUris.queryMetadata.mockResolvedValue([{ uri: uris[0], name: 'a.gpx', sizeBytes: 9 }]);
    expect(await nativeDocumentPicker.pickFiles()).toEqual([
      { path: uris[0], name: 'a.gpx', sizeBytes: 9, isTemporaryCopy: false },
      { path: null, name: null, sizeBytes: null, isTemporaryCopy: false },
    ]);
    expect(contentUris.queryMetadata).toHaveBeenLastCalledWith(uris);
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns no file on %s', async code => {
    picker.pick.mockRejectedValue({ code });
    expect(await nativeDocumentPicker.pickFiles()).toEqual([]);
  });

  it('rejects on any other error', async () => {
    picker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(nativeDocumentPicker.pickFiles()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('saveFile', () => {
  const file = { path: '/cache/Hut tour.gpx', name: 'Hut tour.gpx', mimeType: 'text/xml' };

  it('saves a copy of the file under its name and type', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: null }]);
    expect(await nativeDocumentPicker.saveFile(file)).toBe(true);
    expect(picker.writeDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/Hut%20tour.gpx'],
      fileName: 'Hut tour.gpx',
      mimeType: 'text/xml',
      copy: true,
    });
  });

  it('returns false when the user cancels', async () => {
    picker.writeDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await nativeDocumentPicker.saveFile(file)).toBe(false);
  });

  it('rejects when the library reports an error in its result', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
    await expect(nativeDocumentPicker.saveFile(file)).rejects.toThrow('No data was copied');
  });
});
