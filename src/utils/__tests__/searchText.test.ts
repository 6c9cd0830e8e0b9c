import { createSearchMatcher } from '../searchText';

describe('createSearchMatcher', () => {
  it.each([
    ['NORDKETTE', 'Nordkette ridge loop'],
    ['kuhtai', 'Innsbruck to Kühtai'],
    ['Kühtai', 'Kuhtai'],
    ['hinterriss', 'Hinterriß'],
    ['tromso', 'TROMSØ'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['d’huez', "Alpe d'Huez"],
    ['富士', '富士山'],
  ])('matches the query "%s" to "%s"', (query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(true);
  });

  it('matches words in any order', () => {
    expect(createSearchMatcher('tour karw')('Karwendel hut tour')).toBe(true);
  });

  it('requires every word', () => {
    expect(createSearchMatcher('karwendel gravel')('Karwendel hut tour')).toBe(false);
  });

  it('matches any text to a blank query', () => {
    expect(createSearchMatcher('  ')('Zirbenweg')).toBe(true);
  });

  it('treats pattern characters as text', () => {
    expect(createSearchMatcher('.*')('Zirbenweg')).toBe(false);
  });
});
