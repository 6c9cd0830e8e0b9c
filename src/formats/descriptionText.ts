import { compile } from 'html-to-text';
import { decodeCodeUnitReferences } from './xml/characterReferences';

/** An end tag, a tag that needs none, or a character reference. `a < b` and `<a>` are not HTML. */
const HTML_MARKUP = /<\/[a-z][a-z\d]*>|<(?:br|hr|img|li|p)[\s/>]|<a href|&#?[a-z\d]{2,8};/i;

/** Bounds the time of one conversion, which cannot yield. */
const MAX_HTML_LENGTH = 50_000;
/** Emptied before the cut, because an embedded image alone can exceed that length. */
const IMAGE_TAG = /<img\s[^<>]*>/gi;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  formatters: {
    tableCell: (element, walk, builder) => {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    ...['img', 'script', 'style', 'title'].map(selector => ({ selector, format: 'skip' })),
    ...['td', 'th'].map(selector => ({ selector, format: 'tableCell' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'hr', 'p', 'table', 'tr'].map(selector => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Converts a description that is HTML to plain text, and returns any other unchanged. */
export function decodeDescription(description: string): string {
  const html = description.replace(IMAGE_TAG, '<img>').slice(0, MAX_HTML_LENGTH);
  return HTML_MARKUP.test(html) ? convertHtml(decodeCodeUnitReferences(html)).trim() : description;
}

/** The inverse of decodeDescription: protects plain text that would be mistaken for HTML. */
export function encodeDescription(text: string): string {
  return HTML_MARKUP.test(text) ? `<pre>${escapeHtml(text)}</pre>` : text;
}
