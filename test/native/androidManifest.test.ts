import type { Element } from '@xmldom/xmldom';
import { findElements, readXml } from './projectFiles';

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const [application] = findElements(manifest, 'application');
const [activity] = findElements(manifest, 'activity');

function listAttributes(parent: Element, tagName: string, attribute: string): string[] {
  return findElements(parent, tagName).flatMap(
    element => element.getAttribute(`android:${attribute}`) ?? [],
  );
}

function findIntentFilters(action: string) {
  return findElements(activity, 'intent-filter')
    .filter(filter =>
      listAttributes(filter, 'action', 'name').includes(`android.intent.action.${action}`),
    )
    .map(filter => ({
      categories: listAttributes(filter, 'category', 'name'),
      mimeTypes: listAttributes(filter, 'data', 'mimeType'),
      pathPatterns: listAttributes(filter, 'data', 'pathPattern'),
      schemes: listAttributes(filter, 'data', 'scheme'),
    }));
}

describe.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('%s', action => {
  it('accepts the route types and the generic types', () => {
    expect(findIntentFilters(action).flatMap(filter => filter.mimeTypes)).toEqual(
      expect.arrayContaining([
        'application/gpx+xml',
        'application/vnd.google-earth.kml+xml',
        'application/vnd.google-earth.kmz',
        'application/octet-stream',
        'text/xml',
      ]),
    );
  });

  it('has the DEFAULT category, which implicit intents require', () => {
    for (const { categories } of findIntentFilters(action)) {
      expect(categories).toContain('android.intent.category.DEFAULT');
    }
  });
});

it('names no scheme for SEND, whose intents have no data URI', () => {
  expect(findIntentFilters('SEND').map(filter => filter.schemes)).toEqual([[]]);
});

it('opens only content URIs', () => {
  const schemes = findIntentFilters('VIEW').map(filter => filter.schemes.join());
  expect(new Set(schemes)).toEqual(new Set(['content']));
});

it.each(['gpx', 'GPX', 'kml', 'KML', 'kmz', 'KMZ'])(
  'opens .%s with any type and with no type',
  extension => {
    const filters = findIntentFilters('VIEW').filter(({ pathPatterns }) =>
      pathPatterns.includes(String.raw`.*\\.${extension}`),
    );
    expect(filters.map(filter => filter.mimeTypes)).toEqual([['*/*'], []]);
  },
);

it('delivers a new intent to the running activity', () => {
  expect(activity.getAttribute('android:launchMode')).toBe('singleTask');
});

it('rotates and resizes without recreating the activity', () => {
  expect(activity.hasAttribute('android:screenOrientation')).toBe(false);
  expect(activity.getAttribute('android:configChanges')!.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize']),
  );
});

it('opts out of cloud backup', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

it('leaves cleartext traffic to the build type', () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

it('offers the three app languages', () => {
  const resourceName = application.getAttribute('android:localeConfig')!.replace('@', '');
  const localeConfig = readXml(`android/app/src/main/res/${resourceName}.xml`);
  expect(listAttributes(localeConfig, 'locale', 'name')).toEqual(['en', 'es', 'pt']);
});
