const TIME_SLICE_MS = 30;
const CHUNK_SIZE = 10_000;

let sliceStartMs = 0;

/**
 * Lets timers, touches and rendering run once the current time slice has elapsed. It needs
 * setTimeout: promises and setImmediate are microtasks in React Native.
 */
export async function yieldIfDue(): Promise<void> {
  if (Math.abs(Date.now() - sliceStartMs) >= TIME_SLICE_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
}

/** Calls processChunk for consecutive ranges [start, end) of 0..itemCount, yielding between them. */
export async function forEachChunk(
  itemCount: number,
  processChunk: (start: number, end: number) => void,
  chunkSize: number = CHUNK_SIZE,
): Promise<void> {
  for (let start = 0; start < itemCount; start += chunkSize) {
    processChunk(start, Math.min(start + chunkSize, itemCount));
    await yieldIfDue();
  }
}
