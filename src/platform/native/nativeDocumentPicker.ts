import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { DocumentPicker, ExternalFile, OutgoingFile } from '../fileExchange';
import { decodeFileUrl, encodeFileUrl } from './fileUrls';
import { nativeFileSystem } from './nativeFileSystem';
import { resolveContentUris } from './resolveContentUris';

/** IN_PROGRESS answers a second tap while the first picker is still open. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
    return null;
  }
  throw error;
}

/**
 * iOS deletes the picker's copies after about a minute, before a long batch reaches its last file.
 * This moves a copy into temporaryDirectory.
 */
async function retainPickedCopy(document: DocumentPickerResponse): Promise<ExternalFile> {
  // A package has no name or size.
  const metadata = { name: document.name ?? null, sizeBytes: document.size ?? null };
  const path = `${nativeFileSystem.temporaryDirectory}/${createUuid()}`;
  try {
    await nativeFileSystem.moveFile(decodeFileUrl(document.uri), path);
    return { ...metadata, path, isTemporaryCopy: true };
  } catch {
    return { ...metadata, path: null, isTemporaryCopy: false };
  }
}

async function pickFiles(): Promise<ExternalFile[]> {
  // A MIME filter would hide GPX files on Android, where providers report no type for them.
  const documents = await pick({
    mode: 'import',
    type: [types.allFiles],
    allowMultiSelection: true,
  }).catch(ignoreCancellation);
  if (documents === null) {
    return [];
  }
  if (Platform.OS === 'android') {
    return resolveContentUris(documents.map(({ uri }) => uri));
  }
  await nativeFileSystem.makeDirectory(nativeFileSystem.temporaryDirectory);
  return Promise.all(documents.map(retainPickedCopy));
}

async function saveFile({ path, name, mimeType }: OutgoingFile): Promise<boolean> {
  const results = await saveDocuments({
    sourceUris: [encodeFileUrl(path)],
    fileName: name,
    mimeType,
    copy: true,
  }).catch(ignoreCancellation);
  if (results === null) {
    return false;
  }
  const [{ error }] = results;
  if (error) {
    throw new Error(`Saving the file "${name}" failed: ${error}`);
  }
  return true;
}

export const nativeDocumentPicker: DocumentPicker = { pickFiles, saveFile };
