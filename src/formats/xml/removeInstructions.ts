import { XmlScanner } from './XmlScanner';

/** fast-xml-parser reads a processing instruction as a tag, so it fails at an unpaired quote. */
export function removeInstructions(xml: string): string {
  const lastInstructionIndex = xml.lastIndexOf('<?');
  const scanner = new XmlScanner(xml);
  let keptXml = '';
  let restIndex = 0;
  while (scanner.position <= lastInstructionIndex) {
    const kind = scanner.readToken();
    if (kind === 'invalid') {
      break;
    }
    if (kind === 'instruction') {
      keptXml += xml.slice(restIndex, scanner.tokenIndex);
      restIndex = scanner.position;
    }
  }
  return keptXml + xml.slice(restIndex);
}
