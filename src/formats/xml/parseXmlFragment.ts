import { XMLParser } from 'fast-xml-parser';
import { ImportError } from '../ImportError';
import { decodeReferences } from './characterReferences';
import { removeInstructions } from './removeInstructions';
import { isElement, type XmlElement, type XmlNode } from './XmlElement';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

/** With preserveOrder, a node is `{ '#text': text }` or `{ [name]: children, ':@': attributes }`. */
type OrderedNode = Record<string, unknown> & {
  [TEXT_KEY]?: string;
  [ATTRIBUTES_KEY]?: Record<string, string>;
};

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // The decoder keeps no state, because a document that declares an entity is rejected.
  entityDecoder: {
    decode: decodeReferences,
    addInputEntities: () => {},
    reset: () => {},
    setExternalEntities: () => {},
    setXmlVersion: () => {},
  },
  // No callback needs the path, which would be built as a string for every node.
  jPath: false,
});

/** Validates and parses a complete document in one synchronous call. */
export function parseXmlFragment(xml: string): XmlElement {
  let nodes: OrderedNode[];
  try {
    nodes = parser.parse(removeInstructions(xml), true);
  } catch (error) {
    throw new ImportError('malformedXml', error);
  }
  const roots = nodes.map(convertNode).filter(isElement);
  if (roots.length !== 1) {
    throw new ImportError('malformedXml');
  }
  return roots[0];
}

function convertNode(node: OrderedNode): XmlNode {
  const text = node[TEXT_KEY];
  if (text !== undefined) {
    return text;
  }
  const name = Object.keys(node)[0];
  const children = (node[name] as OrderedNode[]).map(convertNode);
  // The parser's attribute maps are hash tables; a plain copy takes a fraction of the memory.
  const attributes = node[ATTRIBUTES_KEY] && { ...node[ATTRIBUTES_KEY] };
  return { name, attributes, children };
}
