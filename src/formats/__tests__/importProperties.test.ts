import fc from 'fast-check';
import JSZip from 'jszip';
import { FALLBACK_NAMES, parseFixture } from '../../../test/fixtures/parseFixture';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import { damagedDocument, wellFormedDocument } from '../../../test/fixtures/routeFileArbitraries';
import type { ParsedRoute } from '../../types/parsedRoute';
import { buildParsedRoute } from '../buildParsedRoute';
import { parseGpx } from '../gpx/parseGpx';
import { ImportError } from '../ImportError';
import { parseKml } from '../kml/parseKml';
import { PointRuns } from '../points/PointRuns';
import { parseXml } from '../xml/parseXml';
import { parseXmlFragment } from '../xml/parseXmlFragment';
import type { XmlElement } from '../xml/XmlElement';

/** Returns the route or the category of the ImportError. Any other error fails the test. */
function getOutcome(promise: Promise<ParsedRoute>) {
  return promise.catch(error => {
    expect(error).toBeInstanceOf(ImportError);
    return error.category;
  });
}

async function convertTree(root: XmlElement) {
  const route = await (root.name === 'gpx' ? parseGpx : parseKml)(root, new PointRuns(), {});
  return buildParsedRoute(route, { fileName: null, fallbackNames: FALLBACK_NAMES });
}

async function parseWholeDocument(text: string) {
  return convertTree(parseXmlFragment(text.trim()));
}

function assertProperty<T>(arbitrary: fc.Arbitrary<T>, check: (value: T) => Promise<void>) {
  return fc.assert(fc.asyncProperty(arbitrary, check), PROPERTY_PARAMETERS);
}

describe('compared with one fast-xml-parser call on the whole document', () => {
  it('a well-formed document gives the same result', () =>
    assertProperty(wellFormedDocument, async text => {
      const expectedOutcome = await getOutcome(parseWholeDocument(text));
      expect(expectedOutcome).not.toBe('unreadable');
      expect(await getOutcome(parseFixture(text))).toEqual(expectedOutcome);
    }));

  it('fragments of any length give the same result', () =>
    assertProperty(
      fc.tuple(wellFormedDocument, fc.integer({ min: 40, max: 200 })),
      async ([text, fragmentLength]) => {
        const outcome = await getOutcome(parseXml(text, {}, fragmentLength).then(convertTree));
        expect(outcome).toEqual(await getOutcome(parseWholeDocument(text)));
      },
    ));

  // fast-xml-parser accepts some malformed markup, such as `<` in an attribute value.
  it('a damaged document gives the same result or is rejected', () =>
    assertProperty(damagedDocument, async text => {
      const outcome = await getOutcome(parseXml(text, {}, 40).then(convertTree));
      expect([await getOutcome(parseWholeDocument(text)), 'unreadable']).toContainEqual(outcome);
    }));
});

describe('point extraction', () => {
  it('does not change the result of a damaged document', () =>
    assertProperty(damagedDocument, async text => {
      const expectedOutcome = await getOutcome(parseXml(text, {}).then(convertTree));
      expect(await getOutcome(parseFixture(text))).toEqual(expectedOutcome);
    }));
});

describe('parseRouteFile', () => {
  it('rejects random bytes with an ImportError', () => {
    const signature = fc.constantFrom('', 'PK\x03\x04', '\xff\xfe', '<?xml encoding="', '<gpx>');
    return assertProperty(fc.tuple(signature, fc.uint8Array()), async ([prefix, bytes]) => {
      const content = Buffer.concat([Buffer.from(prefix, 'latin1'), bytes]);
      await expect(parseFixture(content)).rejects.toBeInstanceOf(ImportError);
    });
  });

  it('gives the original route or an ImportError when a byte of a KMZ changes', async () => {
    const kml = '<LineString><coordinates>11.25,47.5,600 11.26,47.5,650</coordinates></LineString>';
    const archive = await new JSZip()
      .file('doc.kml', kml, { date: new Date(2026, 0) })
      .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
    const originalRoute = await parseFixture(archive);
    const mutation = fc.noBias(fc.tuple(fc.nat(archive.length - 1), fc.nat(255)));
    await assertProperty(mutation, async ([index, byte]) => {
      const outcome = await getOutcome(parseFixture(archive.with(index, byte)));
      expect([originalRoute, 'unreadable']).toContainEqual(outcome);
    });
  });
});
