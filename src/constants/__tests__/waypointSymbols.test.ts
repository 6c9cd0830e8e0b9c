import { getSymbolIcon, getWaypointSymbol, WAYPOINT_SYMBOLS } from '../waypointSymbols';

it.each([
  ['Drinking Water', 'mdi:water'],
  ['drinking water', 'mdi:water'],
  ['Camp', 'mdi:tent'],
  ['Flag, Red', 'mdi:flag'],
  ['City (Large)', 'mdi:city-variant'],
  ['Navaid, Amber', 'mdi:map-marker'],
  ['constructor', 'mdi:map-marker'],
  [null, 'mdi:map-marker'],
])('maps the symbol %s to %s', (symbol, expectedIcon) => {
  expect(getSymbolIcon(symbol)).toBe(expectedIcon);
});

it('resolves the stored name of each symbol to that symbol', () => {
  expect(WAYPOINT_SYMBOLS.map(({ symbol }) => getWaypointSymbol(symbol))).toEqual(WAYPOINT_SYMBOLS);
});
