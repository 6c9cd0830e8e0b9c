import type { IconName } from '../types/icon';

interface WaypointSymbol<Id extends string> {
  /** The Garmin `sym` name that is stored and exported; null for the plain pin. */
  symbol: string | null;
  icon: IconName;
  /** The i18n key of the symbol's name. */
  labelKey: `map.symbols.${Id}`;
  /** Other `sym` names that get this icon. */
  aliases: string[];
}

function defineSymbol<const Id extends string>(
  id: Id,
  icon: IconName,
  symbol: string | null,
  aliases: string[] = [],
): WaypointSymbol<Id> {
  return { symbol, icon, labelKey: `map.symbols.${id}`, aliases };
}

const PLAIN_SYMBOL = defineSymbol('pin', 'mdi:map-marker', null);

export const WAYPOINT_SYMBOLS = [
  PLAIN_SYMBOL,
  defineSymbol('hut', 'mdi:home-variant', 'Lodge', ['Hut', 'Shelter', 'Residence', 'House']),
  defineSymbol('summit', 'mdi:image-filter-hdr', 'Summit', ['Peak', 'Mountain', 'Pass']),
  defineSymbol('water', 'mdi:water', 'Drinking Water', ['Water Source', 'Water', 'Spring']),
  defineSymbol('food', 'mdi:silverware-fork-knife', 'Restaurant', ['Fast Food', 'Pizza', 'Food']),
  defineSymbol('camp', 'mdi:tent', 'Campground', ['Camp', 'Campsite', 'Camping', 'RV Park']),
  defineSymbol('viewpoint', 'mdi:binoculars', 'Scenic Area', ['Viewpoint', 'Overlook']),
  defineSymbol('parking', 'mdi:parking', 'Parking Area', ['Parking', 'Car']),
  defineSymbol('trailhead', 'mdi:sign-direction', 'Trail Head', ['Trailhead', 'Crossing']),
  defineSymbol('flag', 'mdi:flag', 'Flag, Blue', ['Checkpoint']),
  defineSymbol('danger', 'mdi:alert', 'Danger Area', ['Danger', 'Skull and Crossbones']),
  defineSymbol('lodging', 'mdi:bed', 'Lodging', ['Hotel', 'Hostel']),
  defineSymbol('bar', 'mdi:coffee', 'Bar', ['Cafe', 'Coffee']),
  defineSymbol('shop', 'mdi:cart', 'Shopping Center', ['Convenience Store', 'Store', 'Shop']),
  defineSymbol('toilets', 'mdi:human-male-female', 'Restroom', ['Toilet', 'Toilets']),
  defineSymbol('picnic', 'mdi:table-picnic', 'Picnic Area', ['Rest Area']),
  defineSymbol('swimming', 'mdi:swim', 'Swimming Area', ['Beach']),
  defineSymbol('information', 'mdi:information-variant', 'Information', ['Info']),
  defineSymbol('medical', 'mdi:medical-bag', 'Medical Facility', ['First Aid', 'Pharmacy']),
  defineSymbol('transport', 'mdi:bus', 'Ground Transportation', ['Transport', 'Bus', 'Train']),
  defineSymbol('fuel', 'mdi:gas-station', 'Gas Station', ['Truck Stop', 'Fuel']),
  defineSymbol('bike', 'mdi:bike', 'Bike Trail'),
  defineSymbol('skiing', 'mdi:ski', 'Skiing Area', ['Ski Resort']),
  defineSymbol('park', 'mdi:pine-tree', 'Park', ['Forest']),
  defineSymbol('bridge', 'mdi:bridge', 'Bridge'),
  defineSymbol('church', 'mdi:church', 'Church'),
  defineSymbol('museum', 'mdi:bank', 'Museum'),
  defineSymbol('town', 'mdi:city-variant', 'City (Small)', ['Building']),
  defineSymbol('harbour', 'mdi:anchor', 'Anchor', ['Marina', 'Boat Ramp']),
  defineSymbol('airport', 'mdi:airplane', 'Airport'),
  defineSymbol('geocache', 'mdi:treasure-chest', 'Geocache', ['Geocache Found']),
];

const SYMBOLS_BY_NAME = new Map(
  WAYPOINT_SYMBOLS.flatMap(entry =>
    [entry.symbol, ...entry.aliases].map(name => [normalizeName(name), entry] as const),
  ),
);

/** Returns the entry of WAYPOINT_SYMBOLS for a `sym` name; the plain pin for an unknown one. */
export function getWaypointSymbol(symbol: string | null): (typeof WAYPOINT_SYMBOLS)[number] {
  return SYMBOLS_BY_NAME.get(normalizeName(symbol)) ?? PLAIN_SYMBOL;
}

export function getSymbolIcon(symbol: string | null): IconName {
  return getWaypointSymbol(symbol).icon;
}

/** Drops the letter case and Garmin's variants, as in "Flag, Red" and "City (Large)". */
function normalizeName(name: string | null): string {
  return (name ?? '').split(/[,(]/)[0].trim().toLowerCase();
}
