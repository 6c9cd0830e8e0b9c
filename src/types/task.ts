/** Progress reporting and cancellation for a long-running function. */
export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Once aborted, the function rejects with CancellationError. */
  signal?: AbortSignal;
}
