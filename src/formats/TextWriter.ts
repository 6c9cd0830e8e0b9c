import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { TaskOptions } from '../types/task';
import { yieldOrCancel } from '../utils/taskSteps';

/** Receives the consecutive chunks of a file. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

const ITEMS_PER_BATCH = 1_000;
const MAX_BUFFER_LENGTH = 256 * 1024;

/** Passes a document to a sink in UTF-8 chunks, with progress and cancellation. */
export class TextWriter {
  private buffer = '';
  private writtenItemCount = 0;

  /** totalItemCount is the number of points and waypoints in the document. */
  constructor(
    private readonly sink: ByteSink,
    private readonly totalItemCount: number,
    private readonly task: TaskOptions,
  ) {}

  writeText(text: string): void {
    this.buffer += text;
  }

  /**
   * Writes formatItem(index) for each index below itemCount, yielding between batches.
   * @param progressWeight Less than 1 when the same items are written in several passes.
   */
  async writeItems(
    itemCount: number,
    formatItem: (index: number) => string,
    progressWeight = 1,
  ): Promise<void> {
    for (let start = 0; start < itemCount; start += ITEMS_PER_BATCH) {
      const end = Math.min(start + ITEMS_PER_BATCH, itemCount);
      let text = '';
      for (let index = start; index < end; index++) {
        text += formatItem(index);
      }
      this.writeText(text);
      if (this.buffer.length >= MAX_BUFFER_LENGTH) {
        await this.flushBuffer();
      }
      this.writtenItemCount += (end - start) * progressWeight;
      this.task.onProgress?.(this.writtenItemCount / this.totalItemCount);
      await yieldOrCancel(this.task);
    }
  }

  async flushBuffer(): Promise<void> {
    const bytes = utf8fromStringLoose(this.buffer);
    this.buffer = '';
    await this.sink(bytes);
  }
}
