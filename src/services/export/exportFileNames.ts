import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import sanitize from 'sanitize-filename';
import { removeRouteExtension } from '../../formats/fileNames';
import { truncateText } from '../../utils/truncateText';

/** A file name holds 255 bytes, which leaves room for a number and the extension. */
const MAX_STEM_SIZE_BYTES = 240;
const MAX_BYTES_PER_CODE_UNIT = 3;
const FALLBACK_STEM = 'route';

/** react-native-fs on Android misparses # and %, and an unpaired surrogate has no URL encoding. */
const UNSUPPORTED_CHARACTER = /[#%\p{Surrogate}]/gu;

/** Returns a name that is valid on Android, iOS and Windows, for any text that a user types. */
export function buildFileName(text: string, extension: string): string {
  return `${buildStem(text)}.${extension}`;
}

/** Numbers the names that a case-insensitive file system would take for the same file. */
export function buildUniqueFileNames(texts: string[], extension: string): string[] {
  // Has a key for each name in use. Its value is the highest number appended to that name so far.
  const lastNumbers = new Map<string, number>();
  const getKey = (stem: string): string => stem.normalize().toLowerCase();
  return texts.map(buildStem).map(stem => {
    let number = lastNumbers.get(getKey(stem)) ?? 1;
    let uniqueStem = stem;
    while (lastNumbers.has(getKey(uniqueStem))) {
      uniqueStem = `${stem} (${++number})`;
    }
    lastNumbers.set(getKey(uniqueStem), 1);
    lastNumbers.set(getKey(stem), number);
    return `${uniqueStem}.${extension}`;
  });
}

function buildStem(text: string): string {
  const typedStem = removeRouteExtension(text.trim().replace(/\.geojson$/i, ''));
  const stem = removeInvalidCharacters(typedStem.replace(/[/\\]/g, '-').replace(/\s+/g, ' '));
  const isTooLong = utf8fromStringLoose(stem).length > MAX_STEM_SIZE_BYTES;
  const maxLength = isTooLong ? MAX_STEM_SIZE_BYTES / MAX_BYTES_PER_CODE_UNIT : stem.length;
  return truncateText(stem, maxLength).trimEnd() || FALLBACK_STEM;
}

/** Also removes leading dots, which would hide the file. That can expose a reserved name. */
function removeInvalidCharacters(name: string): string {
  const sanitizedName = sanitize(name.replace(UNSUPPORTED_CHARACTER, ''));
  return sanitize(sanitizedName.replace(/^[.\s]+/, ''));
}
