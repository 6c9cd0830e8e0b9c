import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { getPrimarySourceId } from '../../map/mapStyles';
import type { MapStyleId } from '../../types/settings';

interface TileError {
  hasTileError: boolean;
  handleTileError: (sourceId: string) => void;
  clearTileError: () => void;
}

/**
 * Tracks whether the base map is missing tiles. Maps report failures but not recoveries, so the
 * error is cleared whenever new requests could succeed, and returns if they fail too.
 */
export function useTileError(styleId: MapStyleId): TileError {
  const { connectivity } = useAdapters();
  const [hasTileError, setHasTileError] = useState(false);

  useEffect(
    () => connectivity.subscribe(isConnected => isConnected && setHasTileError(false)),
    [connectivity],
  );
  useEffect(() => setHasTileError(false), [styleId]);

  return {
    hasTileError,
    handleTileError: sourceId => sourceId === getPrimarySourceId(styleId) && setHasTileError(true),
    clearTileError: () => setHasTileError(false),
  };
}
