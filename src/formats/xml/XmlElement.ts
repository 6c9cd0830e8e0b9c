import { yieldIfDue } from '../../utils/scheduler';

export type XmlNode = XmlElement | string;

export interface XmlElement {
  /** The local name, without a namespace prefix. */
  name: string;
  attributes?: Partial<Record<string, string>>;
  children: XmlNode[];
}

const NODES_PER_YIELD = 5_000;

export function isElement(node: XmlNode | undefined): node is XmlElement {
  return typeof node === 'object';
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter(isElement).filter(child => child.name === name) ?? [];
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((node): node is XmlElement => isElement(node) && node.name === name);
}

/** Returns the text of node and its descendants. */
export function getText(node: XmlNode): string {
  return isElement(node) ? node.children.map(getText).join('') : node;
}

/** Returns the trimmed text of the first child called name, or '' without such a child. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return getText(findChild(parent, name) ?? '').trim();
}

/**
 * Returns the elements among nodes and their descendants that have one of names, in document
 * order. The content of a matching element is not searched.
 */
export async function findElements(nodes: XmlNode[], names: string[]): Promise<XmlElement[]> {
  const matches: XmlElement[] = [];
  const stack = nodes.slice().reverse();
  for (let nodeCount = 1; stack.length > 0; nodeCount++) {
    const node = stack.pop();
    if (isElement(node) && names.includes(node.name)) {
      matches.push(node);
    } else if (isElement(node)) {
      for (let index = node.children.length - 1; index >= 0; index--) {
        stack.push(node.children[index]);
      }
    }
    if (nodeCount % NODES_PER_YIELD === 0) {
      await yieldIfDue();
    }
  }
  return matches;
}
