import { AppState, Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { ExternalFile, IncomingFiles } from '../fileExchange';
import { decodeFileUrl, FILE_URL_PREFIX } from './fileUrls';
import { resolveContentUris } from './resolveContentUris';
import { getContentUrisModule } from './specs/NativeContentUris';

type FilesListener = (files: ExternalFile[]) => void;

function watchAndroidIntents(listener: FilesListener): void {
  async function drainQueue(): Promise<void> {
    listener(await resolveContentUris(await getContentUrisModule().takeIncomingUris()));
  }

  // Android pauses the activity to deliver an intent, so `active` follows every new intent.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void drainQueue();
    }
  });
  void drainQueue();
}

/**
 * SceneDelegate.swift resolves each URL's links and `..` components, and sends the URLs that
 * launched the app as events after the first render.
 */
function watchIosUrls(listener: FilesListener): void {
  Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(FILE_URL_PREFIX)) {
      const path = decodeFileUrl(url);
      const name = path.slice(path.lastIndexOf('/') + 1);
      const isTemporaryCopy = path.startsWith(`${RNFS.DocumentDirectoryPath}/Inbox/`);
      listener([{ path, name, sizeBytes: null, isTemporaryCopy }]);
    }
  });
}

/** Starts watching at once, and buffers the files that arrive while there is no subscriber. */
export function createNativeIncomingFiles(): IncomingFiles {
  const pendingFiles: ExternalFile[] = [];
  let subscriber: FilesListener | null = null;

  function flushPendingFiles(): void {
    if (subscriber !== null && pendingFiles.length > 0) {
      subscriber(pendingFiles.splice(0));
    }
  }

  const watchFiles = Platform.OS === 'android' ? watchAndroidIntents : watchIosUrls;
  watchFiles(files => {
    pendingFiles.push(...files);
    flushPendingFiles();
  });

  return {
    subscribe(listener) {
      subscriber = listener;
      flushPendingFiles();
      return () => {
        // A recreated Android activity can subscribe before the previous one unsubscribes.
        if (subscriber === listener) {
          subscriber = null;
        }
      };
    },
  };
}
