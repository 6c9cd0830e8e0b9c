export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancellationError();
  }
}
