/** MapLibre Native reports a failed tile only through this log message. */
const TILE_ERROR_PATTERN = /Failed to load tile \S+ for source ([^:]+):/;

const listeners = new Set<(sourceId: string) => void>();

/** Returns the function that unsubscribes. */
export function subscribeToTileErrors(listener: (sourceId: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns true for a tile error, which LogManager then keeps out of the console. */
export function handleMapLog({ message }: { message: string }): boolean {
  const match = TILE_ERROR_PATTERN.exec(message);
  if (match) {
    listeners.forEach(listener => listener(match[1]));
  }
  return match !== null;
}
