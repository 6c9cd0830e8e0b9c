import fc from 'fast-check';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import { decodeDescription, encodeDescription } from '../descriptionText';

describe('decodeDescription', () => {
  it.each(['a < b & c', '<a>&"]]>', 'one\n\n  two', 'Write to <hut@example.org>', 'B&B; 3 beds'])(
    'keeps the plain text %j',
    text => expect(decodeDescription(text)).toBe(text),
  );

  it.each([
    ['<b>Open</b> daily<br>8 to 6', 'Open daily\n8 to 6'],
    ['Caf&eacute; &amp; bar', 'Café & bar'],
    ['<b>Top</b> &#55357;&#56832;', 'Top 😀'],
    ['<h1>Hut</h1><p>Open</p>', 'Hut\nOpen'],
    ['<table><tr><th>Beds</th><td>40</td></tr><tr><td>Water</td></tr></table>', 'Beds 40\nWater'],
    ['<a href="https://example.org">Book</a>', 'Book (https://example.org)'],
    ['<img src="a.jpg"><style>b {}</style><script>run()</script>Hut', 'Hut'],
  ])('converts the HTML %s', (html, expectedText) => {
    expect(decodeDescription(html)).toBe(expectedText);
  });

  it('keeps the text that follows a large embedded image', () => {
    const html = `<img src="data:image/png;base64,${'A'.repeat(200_000)}">Summit`;
    expect(decodeDescription(html)).toBe('Summit');
  });

  it('does not overflow the stack on deeply nested HTML', () => {
    expect(decodeDescription(`Hut<br>${'<b>'.repeat(15_000)}`)).toMatch(/^Hut/);
  });
});

describe('encodeDescription', () => {
  it('leaves ordinary text unchanged', () => {
    expect(encodeDescription('a < b & c')).toBe('a < b & c');
  });

  it('is undone by decodeDescription for any text', () => {
    const unit = fc.constantFrom(
      '<b>',
      '</b>',
      '</pre>',
      '<br>',
      '&amp;',
      '&#55357;',
      ...'<>& \n\t\u00a0a🥾',
    );
    const property = fc.property(fc.string({ unit }), text => {
      expect(decodeDescription(encodeDescription(text.trim()))).toBe(text.trim());
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
