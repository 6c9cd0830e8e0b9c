import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker, ExternalFile, OutgoingFile } from '../fileExchange';
import { decodeFileUrl, encodeFileUrl } from './fileUrls';
import { resolveContentUris } from './resolveContentUris';

/** IN_PROGRESS answers a second tap while the first picker is still open. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
    return null;
  }
  throw error;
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
  // In import mode, iOS returns copies in the app's tmp directory. A package has no name or size.
  return documents.map(({ uri, name, size }) => ({
    path: decodeFileUrl(uri),
    name: name ?? null,
    sizeBytes: size ?? null,
    isTemporaryCopy: true,
  }));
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
