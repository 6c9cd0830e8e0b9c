import type JSZip from 'jszip';

interface ZipChunk extends JSZip.JSZipMetadata {
  bytes: Uint8Array;
}

/**
 * Returns a function that resolves with the next chunk of stream, or with null after the last.
 * The stream runs only during a call: on a phone jszip continues in microtasks, which would block
 * rendering until the stream ends.
 */
export function createChunkReader(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
): () => Promise<ZipChunk | null> {
  const events: (ZipChunk | Error | null)[] = [];
  let notifyReader: (() => void) | undefined;
  const enqueueEvent = (event: ZipChunk | Error | null): void => {
    stream.pause();
    events.push(event);
    notifyReader?.();
  };
  stream.on('data', (bytes, metadata) => enqueueEvent({ ...metadata, bytes }));
  stream.on('error', enqueueEvent);
  stream.on('end', () => enqueueEvent(null));

  return async () => {
    if (events.length === 0) {
      await new Promise<void>(resolve => {
        notifyReader = resolve;
        stream.resume();
      });
    }
    const event = events.shift() ?? null;
    if (event instanceof Error) {
      throw event;
    }
    return event;
  };
}
