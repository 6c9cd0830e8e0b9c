import type { TemperatureUnit, UnitSystem } from '../types/settings';
import { UNITS, type Unit, type UnitSet } from './units';

/** Shown for a figure that the route does not have. */
export const MISSING_VALUE = '—';
/** A no-break space, which keeps a number and its unit on one line. */
export const UNIT_SEPARATOR = '\u00a0';

export interface FormatterOptions {
  locale: string;
  units: UnitSystem;
  tempUnit: TemperatureUnit;
  uses24HourClock: boolean;
}

/** Formats values in the user's locale and units. A null value becomes a dash. */
export interface Formatter {
  units: UnitSet;
  formatNumber(value: number, fractionDigits?: number): string;
  /** Converts a value in metres, or metres per second, to `unit` and appends the unit's symbol. */
  formatQuantity(baseValue: number, unit: Unit, fractionDigits?: number): string;
  formatDistance(distanceM: number): string;
  formatElevation(elevationM: number | null): string;
  formatDuration(durationS: number | null): string;
  formatTemperature(tempC: number): string;
  /** Includes the sign, as in +11.8%. */
  formatGrade(gradePercent: number): string;
  /** timeZone defaults to the phone's. */
  formatTime(timeMs: number, timeZone?: string): string;
  formatDate(timeMs: number, options: Intl.DateTimeFormatOptions): string;
}

export function createFormatter({
  locale,
  units: unitSystem,
  tempUnit,
  uses24HourClock,
}: FormatterOptions): Formatter {
  const units = UNITS[unitSystem];
  // Constructing an Intl object is slow on Hermes.
  const getNumberFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );

  function formatNumber(value: number, fractionDigits = 0): string {
    // `|| 0` turns the -0 of a small negative value into 0, which prints without a sign.
    return getNumberFormat(fractionDigits).format(roundToDigits(value, fractionDigits) || 0);
  }

  function formatQuantity(baseValue: number, unit: Unit, fractionDigits = 0): string {
    return formatNumber(baseValue / unit.size, fractionDigits) + UNIT_SEPARATOR + unit.symbol;
  }

  function formatDuration(durationS: number): string {
    return splitDuration(durationS)
      .filter(([count], index) => index === 0 || count > 0)
      .map(([count, symbol]) => formatNumber(count) + UNIT_SEPARATOR + symbol)
      .join(' ');
  }

  return {
    units,
    formatNumber,
    formatQuantity,
    formatDistance: distanceM =>
      formatQuantity(distanceM, units.distance, getDistanceDigits(distanceM / units.distance.size)),
    formatElevation: elevationM =>
      elevationM === null ? MISSING_VALUE : formatQuantity(elevationM, units.elevation),
    formatDuration: durationS => (durationS === null ? MISSING_VALUE : formatDuration(durationS)),
    formatTemperature: tempC => `${formatNumber(tempUnit === 'F' ? tempC * 1.8 + 32 : tempC)}°`,
    formatGrade: gradePercent =>
      `${roundToDigits(gradePercent, 1) > 0 ? '+' : ''}${formatNumber(gradePercent, 1)}%`,
    formatTime: (timeMs, timeZone) =>
      getDateFormat({
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        ...(timeZone && { timeZone }),
      }).format(timeMs),
    formatDate: (timeMs, options) => getDateFormat(options).format(timeMs),
  };
}

function roundToDigits(value: number, fractionDigits: number): number {
  return Math.round(value * 10 ** fractionDigits) / 10 ** fractionDigits;
}

/** Compares rounded values, so that 9.996 prints as 10.0 and not as 10.00. */
function getDistanceDigits(value: number): number {
  if (value === 0 || roundToDigits(value, 1) >= 1000) {
    return 0;
  }
  return roundToDigits(value, 2) >= 10 ? 1 : 2;
}

/** Returns the duration in its largest unit and, from one hour, in the next smaller one. */
function splitDuration(durationS: number): [count: number, symbol: string][] {
  const seconds = Math.round(durationS);
  const minutes = Math.round(durationS / 60);
  const hours = Math.round(durationS / 3600);
  if (seconds > 0 && seconds < 60) {
    return [[seconds, 's']];
  }
  if (minutes < 60) {
    return [[minutes, 'min']];
  }
  if (minutes < 24 * 60) {
    return [
      [Math.floor(minutes / 60), 'h'],
      [minutes % 60, 'min'],
    ];
  }
  return [
    [Math.floor(hours / 24), 'd'],
    [hours % 24, 'h'],
  ];
}

function memoize<Argument, Result>(
  create: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new Map<string, Result>();
  return argument => {
    const key = JSON.stringify(argument);
    const result = results.get(key) ?? create(argument);
    results.set(key, result);
    return result;
  };
}
