import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking, Platform } from 'react-native';
import type { ExternalFile, IncomingFiles } from '../../fileExchange';
import { createNativeIncomingFiles } from '../createNativeIncomingFiles';

const mockQueuedUris: string[] = [];

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/var/app/Documents' }));
jest.mock('../specs/NativeContentUris', () => ({
  getContentUrisModule: () => ({
    takeIncomingUris: async () => mockQueuedUris.splice(0),
    queryMetadata: async (uris: string[]) => uris.map(uri => ({ uri, name: 'Tour', sizeBytes: 9 })),
  }),
}));

function collectFiles(incomingFiles: IncomingFiles) {
  const files: ExternalFile[] = [];
  const unsubscribe = incomingFiles.subscribe(batch => files.push(...batch));
  return { files, unsubscribe };
}

describe('on Android', () => {
  async function resumeActivity() {
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    handleChange('active');
    await flushPromises();
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('delivers the file that launched the app with its display name', async () => {
    mockQueuedUris.push('content://chat/item/7');
    const { files } = collectFiles(createNativeIncomingFiles());
    await flushPromises();
    expect(files).toEqual([
      { path: 'content://chat/item/7', name: 'Tour', sizeBytes: 9, isTemporaryCopy: false },
    ]);
  });

  it('delivers the files of a later intent in order when the activity resumes', async () => {
    const { files } = collectFiles(createNativeIncomingFiles());
    mockQueuedUris.push('content://chat/1', 'content://chat/2');
    await resumeActivity();
    expect(files.map(file => file.path)).toEqual(['content://chat/1', 'content://chat/2']);
  });

  it('does not call the listener when the activity resumes without a file', async () => {
    const listener = jest.fn();
    createNativeIncomingFiles().subscribe(listener);
    await resumeActivity();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const INBOX_URL = 'file:///private/var/app/Documents/Inbox/100%25%20K%C3%BChtai.gpx';
  const expectedFile = {
    path: '/var/app/Documents/Inbox/100% Kühtai.gpx',
    name: '100% Kühtai.gpx',
    sizeBytes: null,
    isTemporaryCopy: true,
  };

  function openUrl(url: string) {
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    handleUrl({ url });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('delivers the Inbox copy of an opened file', () => {
    const { files } = collectFiles(createNativeIncomingFiles());
    openUrl(INBOX_URL);
    expect(files).toEqual([expectedFile]);
  });

  it('buffers every file that arrives before the first subscription', () => {
    const incomingFiles = createNativeIncomingFiles();
    openUrl('file:///var/app/Documents/Inbox/a.gpx');
    openUrl('file:///var/app/Documents/Inbox/b.gpx');
    expect(collectFiles(incomingFiles).files).toMatchObject([{ name: 'a.gpx' }, { name: 'b.gpx' }]);
  });

  it('does not repeat a file for a second subscription', () => {
    const incomingFiles = createNativeIncomingFiles();
    openUrl(INBOX_URL);
    collectFiles(incomingFiles).unsubscribe();
    expect(collectFiles(incomingFiles).files).toEqual([]);
  });

  it('buffers a file that arrives between two subscriptions', () => {
    const incomingFiles = createNativeIncomingFiles();
    collectFiles(incomingFiles).unsubscribe();
    openUrl(INBOX_URL);
    expect(collectFiles(incomingFiles).files).toEqual([expectedFile]);
  });

  it('keeps the new subscription when the previous one ends after it began', () => {
    const incomingFiles = createNativeIncomingFiles();
    const previous = collectFiles(incomingFiles);
    const { files } = collectFiles(incomingFiles);
    previous.unsubscribe();
    openUrl(INBOX_URL);
    expect(files).toEqual([expectedFile]);
  });

  it('does not mark a file outside the Inbox as a temporary copy', () => {
    const { files } = collectFiles(createNativeIncomingFiles());
    openUrl('file:///private/var/app/Documents/library/a.gpx');
    expect(files).toMatchObject([
      { path: '/var/app/Documents/library/a.gpx', isTemporaryCopy: false },
    ]);
  });

  it('ignores a URL that is not a file URL', () => {
    const { files } = collectFiles(createNativeIncomingFiles());
    openUrl('https://example.com/a.gpx');
    expect(files).toEqual([]);
  });
});
