import { assertWithinCapacity } from '../assertWithinCapacity';
import { ImportError } from '../ImportError';
import { SPACE } from './patterns';

const MAX_NESTING_DEPTH = 100;
/** The names of the open elements are repeated at every cut. */
const MAX_NAME_LENGTH = 256;

const NAME = `[^ \\t\\r\\n<>/="'!?]+`;
const ATTRIBUTE = `${SPACE}+${NAME}${SPACE}*=${SPACE}*(?:"[^<"]*"|'[^<']*')`;
const TAG = new RegExp(`<(/?)(${NAME})(?:${ATTRIBUTE}){0,500}${SPACE}*(/?)>`, 'y');
const XML_DECLARATION = /<\?xml\s[^]{0,4096}?\?>/y;
const DTD_DECLARATION = /<!(?:DOCTYPE|ELEMENT|ATTLIST|NOTATION)/y;
const SECTIONS = [
  { opening: '<!--', closing: '-->', kind: 'other' },
  { opening: '<![CDATA[', closing: ']]>', kind: 'other' },
  { opening: '<?', closing: '?>', kind: 'instruction' },
] as const;

/** 'startTag' includes `<a/>`; 'other' is a comment, CDATA or a declaration. */
type TokenKind = 'startTag' | 'endTag' | 'instruction' | 'other' | 'invalid' | 'endOfText';

/**
 * Steps through the markup of a document and tracks the open elements. It finds the positions at
 * which a document can be cut; validating and parsing the pieces is left to fast-xml-parser.
 */
export class XmlScanner {
  /** Where the last token starts. */
  tokenIndex = 0;
  /** Where the last token ends and the search for the next one starts. */
  position = 0;
  /** The qualified name of the last tag. */
  tagName = '';
  /** The qualified names of the elements that are open at tokenIndex, outermost first. */
  readonly ancestors: string[] = [];
  /** Applied by the next readToken, so that ancestors describes the start of the last token. */
  private depthChange: 'open' | 'close' | null = null;
  private elementCount = 0;
  private attributeCount = 0;

  constructor(private readonly text: string) {}

  readToken(): TokenKind {
    if (this.depthChange === 'open') {
      this.ancestors.push(this.tagName);
    } else if (this.depthChange === 'close') {
      this.ancestors.pop();
    }
    this.depthChange = null;
    this.tokenIndex = this.text.indexOf('<', this.position);
    if (this.tokenIndex === -1) {
      this.tokenIndex = this.text.length;
      return 'endOfText';
    }
    return this.readTag() ?? this.readOtherMarkup();
  }

  /** Skips from the last start tag to endIndex, the end of that element or of a later sibling. */
  skipElements(endIndex: number): void {
    this.position = endIndex;
    this.depthChange = null;
  }

  private readTag(): TokenKind | null {
    const match = this.matchToken(TAG);
    if (!match) {
      return null;
    }
    this.tagName = match[2];
    if (match[1] === '/') {
      this.depthChange = 'close';
      return this.tagName === this.ancestors.at(-1) && match[3] === '' ? 'endTag' : 'invalid';
    }
    this.assertWithinLimits(match[0]);
    this.depthChange = match[3] === '/' ? null : 'open';
    return this.tagName.length <= MAX_NAME_LENGTH ? 'startTag' : 'invalid';
  }

  private assertWithinLimits(startTag: string): void {
    if (this.ancestors.length >= MAX_NESTING_DEPTH) {
      throw new ImportError('excessiveNesting');
    }
    this.attributeCount += startTag.split('=').length - 1;
    assertWithinCapacity('attributes', this.attributeCount);
    assertWithinCapacity('elements', ++this.elementCount);
  }

  private readOtherMarkup(): TokenKind {
    const { text, tokenIndex } = this;
    const isOutsideRoot = this.ancestors.length === 0;
    if (this.matchToken(XML_DECLARATION) || (isOutsideRoot && this.matchToken(DTD_DECLARATION))) {
      return 'other';
    }
    const section = SECTIONS.find(({ opening }) => text.startsWith(opening, tokenIndex));
    if (section) {
      const closingIndex = text.indexOf(section.closing, tokenIndex + section.opening.length);
      this.position = closingIndex + section.closing.length;
      return closingIndex === -1 ? 'invalid' : section.kind;
    }
    if (text.startsWith('<!ENTITY', tokenIndex)) {
      throw new ImportError('entityDeclaration');
    }
    return 'invalid';
  }

  private matchToken(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.tokenIndex;
    const match = pattern.exec(this.text);
    if (match) {
      this.position = pattern.lastIndex;
    }
    return match;
  }
}
