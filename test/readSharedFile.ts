import { waitFor } from '@testing-library/react-native';
import type { TestAdapters } from './createTestAdapters';

/** Waits for the share sheet to open and returns its file with the content as text. */
export async function readSharedFile({ shareSheet, fileSystem }: TestAdapters) {
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  const [file] = shareSheet.shareFile.mock.lastCall!;
  return { ...file, text: await fileSystem.getFile(file.path).text() };
}
