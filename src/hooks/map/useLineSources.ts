import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildLineGeoJson } from '../../map/buildLineGeoJson';
import { buildRangeSources, type RangeRole } from '../../map/buildRangeSources';
import { buildDisplayLines } from '../../map/displayLines';
import type { LineColoring } from '../../map/LineColoring';
import { buildLinePieces, type LinePieces } from '../../map/linePieces';
import type { MapSource } from '../../map/MapViewProps';
import { buildRouteLayers } from '../../map/routeLayers';
import { ROUTE_COLORS, type RouteColors } from '../../theme/mapColors';
import type { IndexRange } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { getObjectId } from '../../utils/getObjectId';

export interface LineOptions {
  detail: RouteDetail;
  styleId: MapStyleId;
  lineColoring?: LineColoring;
  /** A climb or stage to emphasise. */
  highlightedRange?: IndexRange | null;
  /** Everything outside it is greyed. It may change on every frame of a drag. */
  keptRange?: IndexRange;
}

interface LineSources {
  /** Empty until the first line is built, and the previous ones during a change of colouring. */
  lineSources: MapSource[];
  isBuildingLines: boolean;
}

export function useLineSources(options: LineOptions, zoomLevel: number): LineSources {
  const {
    detail,
    styleId,
    lineColoring: coloring = 'plain',
    highlightedRange,
    keptRange,
  } = options;
  const pathId = getObjectId(detail.path);
  const colors = ROUTE_COLORS[styleId];
  const appearance = {
    coloring,
    plainColor: colors.line,
    zoom: coloring === 'plain' ? 0 : zoomLevel,
  };

  const { data: lines } = useQuery({
    queryKey: ['displayLines', pathId],
    queryFn: () => buildDisplayLines(detail.segments, detail.path),
    throwOnError: true,
  });
  const { data: geoJson, isFetching } = useQuery({
    queryKey: ['lineGeoJson', pathId, appearance],
    queryFn: lines ? () => buildLineGeoJson(lines, detail, appearance) : skipToken,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const { data: linePieces } = useQuery({
    queryKey: ['linePieces', pathId],
    queryFn:
      lines && (keptRange || highlightedRange)
        ? () => buildLinePieces(lines, detail.path)
        : skipToken,
    throwOnError: true,
  });

  const isDimmed = keptRange !== undefined;
  const routeSources = useMemo(
    () =>
      geoJson ? [{ id: 'route-line', geoJson, layers: buildRouteLayers(colors, isDimmed) }] : [],
    [geoJson, colors, isDimmed],
  );
  const highlightSources = useRangeSources('highlight', linePieces, highlightedRange, colors);
  const keptSources = useRangeSources('kept', linePieces, keptRange, colors);
  return {
    lineSources: [...routeSources, ...highlightSources, ...keptSources],
    isBuildingLines: !lines || isFetching,
  };
}

function useRangeSources(
  role: RangeRole,
  linePieces: LinePieces | undefined,
  range: IndexRange | null | undefined,
  colors: RouteColors,
): MapSource[] {
  return useMemo(
    () => (linePieces && range ? buildRangeSources(role, linePieces, range, colors) : []),
    [role, linePieces, range, colors],
  );
}
