import RNFS from 'react-native-fs';
import { StorageFullError } from '../../StorageFullError';
import { nativeFileSystem } from '../nativeFileSystem';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  appendFile: jest.fn(),
  copyFile: jest.fn(async () => undefined),
  exists: jest.fn(async path => path === '/present'),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(async () => ({ size: 1234 })),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps data in a subdirectory of the documents, apart from the iOS Inbox', () => {
  expect(nativeFileSystem.dataDirectory).toBe('/app/Documents/library');
});

it('keeps temporary files in a subdirectory of the cache', () => {
  expect(nativeFileSystem.temporaryDirectory).toBe('/app/Caches/transfers');
});

it('excludes a new directory from iCloud backups', async () => {
  await nativeFileSystem.makeDirectory('/data');
  expect(RNFS.mkdir).toHaveBeenCalledWith('/data', { NSURLIsExcludedFromBackupKey: true });
});

it('returns the size of a file', async () => {
  expect(await nativeFileSystem.getSizeBytes('/file')).toBe(1234);
});

it('passes the length of a range before its position', async () => {
  const [position, length] = [4096, 100];
  await nativeFileSystem.readBase64('/file', position, length);
  expect(RNFS.read).toHaveBeenCalledWith('/file', length, position, 'base64');
});

it('appends base64 without encoding it again', async () => {
  await nativeFileSystem.appendBase64('/file', 'QUJD');
  expect(RNFS.appendFile).toHaveBeenCalledWith('/file', 'QUJD', 'base64');
});

it('copies a content URI without decoding it', async () => {
  await nativeFileSystem.copyFile('content://downloads/msf%3A12', '/copy');
  expect(RNFS.copyFile).toHaveBeenCalledWith('content://downloads/msf%3A12', '/copy');
});

it.each([
  ['EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)'],
  ['ENSCOCOAERRORDOMAIN640', 'No hay espacio suficiente.'],
  ['ENSPOSIXERRORDOMAIN28', 'No space left on device'],
])('reports a copy that fails with %s "%s" as full storage', async (code, message) => {
  jest.mocked(RNFS.copyFile).mockRejectedValueOnce({ code, message });
  await expect(nativeFileSystem.copyFile('/source', '/copy')).rejects.toThrow(StorageFullError);
});

it('passes any other copy error on', async () => {
  const error = { code: 'ENOENT', message: 'ENOENT: no such file or directory' };
  jest.mocked(RNFS.copyFile).mockRejectedValueOnce(error);
  await expect(nativeFileSystem.copyFile('/source', '/copy')).rejects.toBe(error);
});

it('moves from the source to the destination', async () => {
  await nativeFileSystem.moveFile('/source', '/destination');
  expect(RNFS.moveFile).toHaveBeenCalledWith('/source', '/destination');
});

it('hashes with SHA-256', async () => {
  await nativeFileSystem.computeSha256('/file');
  expect(RNFS.hash).toHaveBeenCalledWith('/file', 'sha256');
});

it('removes a path that exists', async () => {
  await nativeFileSystem.remove('/present');
  expect(RNFS.unlink).toHaveBeenCalledWith('/present');
});

it('does not unlink an absent path, which the library rejects', async () => {
  await nativeFileSystem.remove('/absent');
  expect(RNFS.unlink).not.toHaveBeenCalled();
});
