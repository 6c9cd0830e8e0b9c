import type { SegmentDraft } from '../../types/route';
import { formatInclusion, parseInclusion } from '../groupMetadata';
import { findChild, getChildText, type XmlElement } from '../xml/XmlElement';

const NAMESPACE = 'urn:crestline:gpx:1';

type ExtensionName = 'groupIndex' | 'isIncludedInStats';

/** Returns the `extensions` element of the group's trk or rte. */
export function formatGroupExtensions(group: SegmentDraft[]): string {
  const indexElement = formatExtension('groupIndex', String(group[0].groupIndex));
  const inclusionElement = formatExtension('isIncludedInStats', formatInclusion(group));
  return `<extensions>${indexElement}${inclusionElement}</extensions>`;
}

export function readGroupInclusion(groupElement: XmlElement): boolean | null {
  return parseInclusion(getExtensionText(groupElement, 'isIncludedInStats'));
}

/** Keeps the document order unless every trk and rte has a groupIndex. */
export function sortGroupElements(groupElements: XmlElement[]): XmlElement[] {
  const entries = groupElements.map(element => ({
    element,
    groupIndex: Number.parseInt(getExtensionText(element, 'groupIndex'), 10),
  }));
  return entries.some(({ groupIndex }) => Number.isNaN(groupIndex))
    ? groupElements
    : entries
        .sort((first, second) => first.groupIndex - second.groupIndex)
        .map(({ element }) => element);
}

function formatExtension(name: ExtensionName, value: string): string {
  return `<crestline:${name} xmlns:crestline="${NAMESPACE}">${value}</crestline:${name}>`;
}

function getExtensionText(groupElement: XmlElement, name: ExtensionName): string {
  return getChildText(findChild(groupElement, 'extensions'), name);
}
