import { ImportError } from '../ImportError';
import { XmlScanner } from './XmlScanner';

/** fast-xml-parser needs over 30 bytes per character of a tag or a prolog, which cannot be cut. */
const MAX_UNSPLITTABLE_LENGTH = 2 * 1024 * 1024;

const MAX_REFERENCE_LENGTH = 32;
/** The start of a character reference or of a CRLF pair. */
const UNFINISHED_TEXT = /(?:&[^&;]*|\r)$/;

export interface XmlFragment {
  /** A complete document. */
  xml: string;
  /** The number of leading start tags that continue elements of the previous fragment. */
  reopenedDepth: number;
  /** Where the fragment ends in the source. */
  endIndex: number;
}

/**
 * Cuts a document into documents of about fragmentLength characters, by closing the elements that
 * are open at each cut and opening them again after it:
 * `<a><b/><c/></a>` becomes `<a><b/></a>` and `<a><c/></a>`.
 */
export function* splitXml(text: string, fragmentLength: number): Generator<XmlFragment> {
  const scanner = new XmlScanner(text);
  let startIndex = 0;
  let reopenedNames: string[] = [];
  const cutFragment = (endIndex: number): XmlFragment => {
    const startTags = reopenedNames.map(name => `<${name}>`);
    const endTags = scanner.ancestors.map(name => `</${name}>`).reverse();
    const xml = startTags.join('') + text.slice(startIndex, endIndex) + endTags.join('');
    startIndex = endIndex;
    reopenedNames = [...scanner.ancestors];
    return { xml, reopenedDepth: startTags.length, endIndex };
  };

  while (scanner.position < text.length) {
    const textIndex = scanner.position;
    readValidToken(scanner, startIndex);
    // Cuts fall in the text, possibly empty, between textIndex and the token.
    while (scanner.ancestors.length > 0 && scanner.tokenIndex - startIndex >= fragmentLength) {
      yield cutFragment(findCutIndex(text, textIndex, startIndex + fragmentLength));
    }
  }
  // Reading past the last token applies its change of depth.
  scanner.readToken();
  if (scanner.ancestors.length > 0) {
    throw new ImportError('malformedXml');
  }
  yield cutFragment(text.length);
}

function readValidToken(scanner: XmlScanner, fragmentIndex: number): void {
  const kind = scanner.readToken();
  const isOutsideRoot = scanner.ancestors.length === 0;
  const unsplittableLength =
    scanner.position - (isOutsideRoot ? fragmentIndex : scanner.tokenIndex);
  const isOversized =
    (isOutsideRoot || kind !== 'other') && unsplittableLength > MAX_UNSPLITTABLE_LENGTH;
  if (kind === 'invalid' || kind === 'endOfText' || isOversized) {
    throw new ImportError('malformedXml');
  }
}

/** Returns the index nearest to preferredIndex at which the text from textIndex can be cut. */
function findCutIndex(text: string, textIndex: number, preferredIndex: number): number {
  const tail = text.slice(
    Math.max(textIndex, preferredIndex - MAX_REFERENCE_LENGTH),
    preferredIndex,
  );
  return Math.max(textIndex, preferredIndex - (UNFINISHED_TEXT.exec(tail)?.[0].length ?? 0));
}
