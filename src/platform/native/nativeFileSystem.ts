import RNFS from 'react-native-fs';
import type { FileSystem } from '../FileSystem';

/** Relative to Documents on iOS and to filesDir on Android. */
export const DATA_DIRECTORY_NAME = 'library';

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
  copyFile: (source, destination) => RNFS.copyFile(source, destination),
  moveFile: (source, destination) => RNFS.moveFile(source, destination),
  computeSha256: path => RNFS.hash(path, 'sha256'),
  async remove(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
