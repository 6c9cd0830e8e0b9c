import { decodeDescription, escapeHtml } from '../descriptionText';
import { getText, isElement, type XmlElement, type XmlNode } from './XmlElement';

/** Returns the plain text of a description, whose HTML may be text or unescaped child elements. */
export function readDescription(element: XmlElement | undefined): string {
  if (!element) {
    return '';
  }
  const description = element.children.some(isElement) ? buildHtml(element) : getText(element);
  return decodeDescription(description.trim());
}

function buildHtml(node: XmlNode): string {
  if (!isElement(node)) {
    return escapeHtml(node);
  }
  const content = node.children.map(buildHtml).join('');
  // HTML reads </br> as a second line break.
  return node.name === 'br' ? `<br>${content}` : `<${node.name}>${content}</${node.name}>`;
}
