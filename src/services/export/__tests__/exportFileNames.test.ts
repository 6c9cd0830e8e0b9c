import fc from 'fast-check';
import { PROPERTY_PARAMETERS } from '../../../../test/fixtures/propertyParameters';
import { buildFileName, buildUniqueFileNames } from '../exportFileNames';

it.each([
  ['Nordkette ridge loop', 'Nordkette ridge loop.gpx'],
  ['Day 1/2', 'Day 1-2.gpx'],
  ['../../library', '-..-library.gpx'],
  ['Day 3: Hut?', 'Day 3 Hut.gpx'],
  ['Ride #4 at 12%', 'Ride 4 at 12.gpx'],
  ['Kühtai 🚴‍♀️', 'Kühtai 🚴‍♀️.gpx'],
  ['Tour 12.5 km', 'Tour 12.5 km.gpx'],
  ['Tour.GPX', 'Tour.gpx'],
  ['Tour.geojson', 'Tour.gpx'],
  ['Two\nlines', 'Two lines.gpx'],
  ['.hidden', 'hidden.gpx'],
  ['...', 'route.gpx'],
  ['.gpx', 'route.gpx'],
  ['CON', 'route.gpx'],
  ['.con', 'route.gpx'],
  ['a'.repeat(100), `${'a'.repeat(100)}.gpx`],
  ['山'.repeat(100), `${'山'.repeat(80)}.gpx`],
])('names the file for %j', (text, expected) => {
  expect(buildFileName(text, 'gpx')).toBe(expected);
});

it('gives any text a valid name of at most 255 bytes', () => {
  const unit = fc.constantFrom(...'a山🚴 .#%?/\\:\0', '\ud83d', '\u0301');
  const property = fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), text => {
    const name = buildFileName(text, 'geojson');
    expect(name).toMatch(/^(?![. ])[^#%?/\\:\p{Control}\p{Surrogate}]+\.geojson$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, PROPERTY_PARAMETERS);
});

it.each([
  ['are equal', ['A', 'A', 'A'], ['A', 'A (2)', 'A (3)']],
  ['differ in case', ['Tour', 'TOUR'], ['Tour', 'TOUR (2)']],
  ['differ in removed characters', ['A?', 'A#'], ['A', 'A (2)']],
  ['differ in normalization', ['\u00fc', 'u\u0308'], ['\u00fc', 'u\u0308 (2)']],
  ['equal a numbered name', ['A (2)', 'A', 'A', 'A (3)'], ['A (2)', 'A', 'A (3)', 'A (3) (2)']],
])('numbers the names that %s', (_, texts, expectedStems) => {
  expect(buildUniqueFileNames(texts, 'gpx')).toEqual(expectedStems.map(stem => `${stem}.gpx`));
});
