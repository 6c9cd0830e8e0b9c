import RNFS from 'react-native-fs';
import type { FileSystem } from '../FileSystem';
import { StorageFullError } from '../StorageFullError';

/** Relative to Documents on iOS and to filesDir on Android. */
export const DATA_DIRECTORY_NAME = 'library';

/** NSFileWriteOutOfSpaceError and ENOSPC, in the form of the library's error codes. */
const IOS_STORAGE_FULL_CODES = ['ENSCOCOAERRORDOMAIN640', 'ENSPOSIXERRORDOMAIN28'];

function copyFile(source: string, destination: string): Promise<void> {
  return RNFS.copyFile(source, destination).catch((error: Error & { code: string }) => {
    // Android names the errno only in the message.
    const isStorageFull =
      IOS_STORAGE_FULL_CODES.includes(error.code) || error.message.includes('ENOSPC');
    throw isStorageFull ? new StorageFullError(destination, error) : error;
  });
}

/** All content passes as base64, because the library decodes its other encodings in JavaScript. */
export const nativeFileSystem: FileSystem = {
  dataDirectory: `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
  // On Android, react-native-share can share only the files under the cache directory.
  temporaryDirectory: `${RNFS.CachesDirectoryPath}/transfers`,
  makeDirectory: path => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  exists: path => RNFS.exists(path),
  getSizeBytes: async path => (await RNFS.stat(path)).size,
  readBase64: (path, position, length) => RNFS.read(path, length, position, 'base64'),
  appendBase64: (path, base64) => RNFS.appendFile(path, base64, 'base64'),
  copyFile,
  moveFile: (source, destination) => RNFS.moveFile(source, destination),
  computeSha256: path => RNFS.hash(path, 'sha256'),
  async remove(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
