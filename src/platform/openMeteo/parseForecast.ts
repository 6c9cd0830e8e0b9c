import { z } from 'zod';
import type { ForecastHour, WeatherSymbol } from '../../types/weather';

const seriesSchema = z.array(z.number().nullable());

const hourlyFieldSchemas = {
  temperature_2m: seriesSchema,
  wind_speed_10m: seriesSchema,
  precipitation: seriesSchema,
  weather_code: seriesSchema,
  wind_direction_10m: seriesSchema.default([]),
  is_day: seriesSchema.default([]),
};

export const HOURLY_FIELDS = Object.keys(hourlyFieldSchemas);

const responseSchema = z.object({
  utc_offset_seconds: z.number(),
  hourly: z.object({ time: z.array(z.string()), ...hourlyFieldSchemas }),
});

/** Each symbol with the last of the consecutive WMO weather codes that it stands for. */
const SYMBOL_RANGES: { symbol: WeatherSymbol; lastCode: number }[] = [
  { symbol: 'clear', lastCode: 1 },
  { symbol: 'partly_cloudy', lastCode: 2 },
  { symbol: 'cloudy', lastCode: 39 },
  { symbol: 'fog', lastCode: 49 },
  { symbol: 'drizzle', lastCode: 59 },
  { symbol: 'rain', lastCode: 69 },
  { symbol: 'snow', lastCode: 79 },
  { symbol: 'rain', lastCode: 84 },
  { symbol: 'snow', lastCode: 94 },
  { symbol: 'thunder', lastCode: 99 },
];

/** Returns the hours that have a temperature, a wind speed and a weather code. Throws if none has. */
export function parseForecast(body: unknown): ForecastHour[] {
  const { utc_offset_seconds: utcOffsetS, hourly } = responseSchema.parse(body);
  const hours = hourly.time.flatMap((localTime, index): ForecastHour[] => {
    const tempC = hourly.temperature_2m[index] ?? null;
    const windMs = hourly.wind_speed_10m[index] ?? null;
    const symbol = getWeatherSymbol(hourly.weather_code[index] ?? null);
    if (tempC === null || windMs === null || !symbol) {
      return [];
    }
    return [
      {
        forecastTime: new Date(Date.parse(`${localTime}Z`) - utcOffsetS * 1000).toISOString(),
        tempC,
        windMs,
        windDirectionDeg: hourly.wind_direction_10m[index] ?? null,
        precipMm: hourly.precipitation[index] ?? null,
        symbol,
        isDay: hourly.is_day[index] !== 0,
      },
    ];
  });
  if (hours.length === 0) {
    throw new Error(`None of the ${hourly.time.length} entries of hourly.time has a forecast`);
  }
  return hours;
}

function getWeatherSymbol(code: number | null): WeatherSymbol | undefined {
  return code === null ? undefined : SYMBOL_RANGES.find(range => code <= range.lastCode)?.symbol;
}
