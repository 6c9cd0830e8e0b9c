import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Coordinate } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { formatDegrees, parseDegrees } from '../../utils/degrees';

const MAX_DEGREES = { lat: 90, lon: 180 };

export interface WaypointFields {
  name: string;
  description: string;
  symbol: string | null;
  lat: string;
  lon: string;
}

interface WaypointForm {
  form: UseFormReturn<WaypointFields>;
  /** The waypoint as the fields describe it. An invalid coordinate keeps its initial value. */
  draft: Waypoint;
  moveTo: (coordinate: Coordinate) => void;
}

export function useWaypointForm(waypoint: Waypoint): WaypointForm {
  const { t } = useTranslation();
  const form = useForm<WaypointFields>({
    resolver: zodResolver(createSchema(t)),
    defaultValues: {
      name: waypoint.name,
      description: waypoint.description,
      symbol: waypoint.symbol,
      lat: formatDegrees(waypoint.lat),
      lon: formatDegrees(waypoint.lon),
    },
  });
  const [name, description, symbol, lat, lon] = useWatch({
    control: form.control,
    name: ['name', 'description', 'symbol', 'lat', 'lon'],
  });

  /** An untouched field shows a rounded value, and must not move the waypoint to it. */
  function readDegrees(axis: keyof Coordinate, text: string): number {
    const hasNewValue = text !== formatDegrees(waypoint[axis]) && isInRange(axis, text);
    return hasNewValue ? parseDegrees(text) : waypoint[axis];
  }

  function moveTo(coordinate: Coordinate): void {
    for (const axis of ['lat', 'lon'] as const) {
      form.setValue(axis, formatDegrees(coordinate[axis]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const draft = {
    ...waypoint,
    name: name.trim(),
    description: description.trim(),
    symbol,
    lat: readDegrees('lat', lat),
    lon: readDegrees('lon', lon),
  };
  return { form, draft, moveTo };
}

function isInRange(axis: keyof Coordinate, text: string): boolean {
  return Math.abs(parseDegrees(text)) <= MAX_DEGREES[axis];
}

function createSchema(t: TFunction): z.ZodType<WaypointFields, WaypointFields> {
  return z.object({
    name: z.string().trim().min(1, t('common.nameRequired')),
    description: z.string(),
    symbol: z.string().nullable(),
    lat: z.string().refine(text => isInRange('lat', text), t('waypoint.latitudeError')),
    lon: z.string().refine(text => isInRange('lon', text), t('waypoint.longitudeError')),
  });
}
