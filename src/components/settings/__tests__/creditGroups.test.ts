import { buildMapStyle, listMapCredits, MAP_STYLE_IDS } from '../../../map/mapStyles';
import { CREDIT_GROUPS } from '../creditGroups';

const credits = CREDIT_GROUPS.flatMap(group => group.credits);

function getDomain(url: string) {
  return new URL(url).hostname.split('.').slice(-2).join('.');
}

describe.each(MAP_STYLE_IDS)('CREDIT_GROUPS and the %s style', styleId => {
  it('lists every attribution with its link', () => {
    const links = credits.map(({ name, url }) => ({ name, url }));
    expect(links).toEqual(expect.arrayContaining(listMapCredits(styleId)));
  });

  it('lists the operator of every tile and glyph server', () => {
    const { sources, glyphs } = buildMapStyle(styleId, 'metric');
    const serverUrls = [glyphs, ...Object.values(sources).flatMap(source => source.tiles)];
    const creditedDomains = credits.map(credit => getDomain(credit.url));
    expect(creditedDomains).toEqual(expect.arrayContaining(serverUrls.map(getDomain)));
  });
});
