import { MAX_DESCRIPTION_LENGTH } from '../../constants/limits';
import { decodeDescription } from '../descriptionText';
import { findChild, findChildren, getChildText, getText, type XmlElement } from '../xml/XmlElement';

/** This app's symbol, and the link that Google Earth adds to a search result. */
const INTERNAL_FIELD_NAMES = ['symbol', 'placepageUri'];

/** Maps the names of a Placemark's `Data` and `SimpleData` fields to their values. */
export type DataFields = Map<string, string>;

export function readDataFields(placemark: XmlElement): DataFields {
  const extendedData = findChild(placemark, 'ExtendedData');
  const fields: DataFields = new Map();
  for (const data of findChildren(extendedData, 'Data')) {
    fields.set(data.attributes?.name ?? '', getChildText(data, 'value'));
  }
  for (const data of findChildren(findChild(extendedData, 'SchemaData'), 'SimpleData')) {
    fields.set(data.attributes?.name ?? '', getText(data).trim());
  }
  return fields;
}

/** GIS programs write a feature's attributes as fields, in place of a description. */
export function describeDataFields(fields: DataFields): string {
  let description = '';
  for (const [name, value] of fields) {
    if (description.length > MAX_DESCRIPTION_LENGTH) {
      break;
    }
    if (value !== '' && !INTERNAL_FIELD_NAMES.includes(name)) {
      description += `${name}: ${decodeDescription(value)}\n`;
    }
  }
  return description;
}
