import { parseXml } from '../parseXml';
import { findChildren, getText } from '../XmlElement';

async function parseText(xml: string, fragmentLength?: number) {
  return getText(await parseXml(xml, {}, fragmentLength));
}

describe('parseXml', () => {
  it.each([
    ['007', '007'],
    ['true', 'true'],
    ['H&#252;tte &#x1F97E;', 'Hütte 🥾'],
    ['&lt;a&gt;&amp;&quot;&apos;]]&gt;', `<a>&"']]>`],
    ['H&uuml;tte Caf&eacute; &Scaron;', 'Hütte Café Š'],
    ['&#55357;&#56832; &#xD83E;&#xdd7e;', '😀 🥾'],
    ['B&B; &notable;', 'B&B; &notable;'],
    ['&amp;lt; &amp;uuml; &#38;#55357;', '&lt; &uuml; &#55357;'],
    ['a<?note it\'s?>b<?note " > <?>c', 'abc'],
    ["<![CDATA[<?note it's?>]]>", "<?note it's?>"],
    ['a <![CDATA[&amp; <b>]]> c', 'a &amp; <b> c'],
    ['one\r\ntwo', 'one\ntwo'],
  ])('reads the text %j as %j', async (content, expectedText) => {
    expect(await parseText(`<name>${content}</name>`)).toBe(expectedText);
  });

  it.each([
    '\n  <?xml version="1.0"?>',
    `<?xml version="1.0"?><?note Ana's tour?>`,
    '<!DOCTYPE a SYSTEM "a.dtd">',
    '<!-- <!ENTITY a "b"> -->',
  ])('accepts the prolog %j', async prolog =>
    expect(await parseText(`${prolog}<a>text</a>`)).toBe('text'),
  );

  it('accepts a long processing instruction', async () => {
    expect(await parseText(`<a><?data ${'x '.repeat(20_000)}?>text</a>`)).toBe('text');
  });

  it('names elements without their prefix', async () => {
    const root = await parseXml('<g:gpx><undeclared:trk/></g:gpx>', {});
    expect(root).toMatchObject({ name: 'gpx', children: [{ name: 'trk' }] });
  });

  it('keeps references and line breaks whole wherever the text is cut', async () => {
    const xml = `<a><b>${'&uuml;\r\n🥾&#55357;&#56832;'.repeat(20)}</b></a>`;
    for (let fragmentLength = 40; fragmentLength < 50; fragmentLength++) {
      expect(await parseText(xml, fragmentLength)).toBe('ü\n🥾😀'.repeat(20));
    }
  });

  it('joins an element that spans fragments, but not its siblings', async () => {
    const root = await parseXml(`<a>${`<b>${'<c/>'.repeat(30)}</b>`.repeat(3)}</a>`, {}, 40);
    expect(findChildren(root, 'b').map(({ children }) => children.length)).toEqual([30, 30, 30]);
  });

  it.each([
    'garbage',
    '<a><b></a>',
    '<a><b/>',
    '<a></a',
    '<a>b & c</a>',
    '<a b=1/>',
    '<a b="<"/>',
    '<a/><a/>',
    '<a/>text',
    '<a/><!--',
    '<a><?note </a>',
  ])('rejects the malformed document %s', xml =>
    expect(parseXml(xml, {})).rejects.toMatchObject({ reason: 'malformedXml' }),
  );

  it('rejects a tag too long to validate in bounded memory', async () => {
    const xml = `<a><b c="${'x'.repeat(3_000_000)}"/></a>`;
    await expect(parseXml(xml, {})).rejects.toMatchObject({ reason: 'malformedXml' });
  });
});
