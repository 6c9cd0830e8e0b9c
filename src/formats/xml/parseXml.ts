import type { TaskOptions } from '../../types/task';
import { yieldOrCancel } from '../../utils/taskSteps';
import { ImportError } from '../ImportError';
import { parseXmlFragment } from './parseXmlFragment';
import { splitXml } from './splitXml';
import { isElement, type XmlElement } from './XmlElement';

/** fast-xml-parser cannot yield, so it receives this many characters at a time. */
const FRAGMENT_LENGTH = 16 * 1024;

/** Validates and parses a document of any size, and returns its root element. */
export async function parseXml(
  text: string,
  task: TaskOptions,
  fragmentLength: number = FRAGMENT_LENGTH,
): Promise<XmlElement> {
  let root: XmlElement | undefined;
  for (const { xml, reopenedDepth, endIndex } of splitXml(text.trim(), fragmentLength)) {
    const fragmentRoot = parseXmlFragment(xml);
    if (root) {
      appendContinuation(root, fragmentRoot, reopenedDepth);
    }
    root ??= fragmentRoot;
    task.onProgress?.(endIndex / text.length);
    await yieldOrCancel(task);
  }
  if (!root) {
    throw new ImportError('malformedXml');
  }
  return root;
}

/** Joins the two parts of an element that was cut `depth` levels deep, counting itself. */
function appendContinuation(element: XmlElement, continuation: XmlElement, depth: number): void {
  const lastChild = element.children.at(-1);
  for (const [index, child] of continuation.children.entries()) {
    if (index === 0 && depth > 1 && isElement(lastChild) && isElement(child)) {
      appendContinuation(lastChild, child, depth - 1);
    } else {
      element.children.push(child);
    }
  }
}
