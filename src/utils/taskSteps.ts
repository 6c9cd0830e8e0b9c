import type { TaskOptions } from '../types/task';
import { throwIfAborted } from './CancellationError';
import { interpolate } from './math';
import { yieldIfDue } from './scheduler';

const MIN_PROGRESS_STEP = 0.01;

/** Returns options that pass progress on to task only when it has risen by a visible step. */
export function throttleProgress(task: TaskOptions): TaskOptions {
  let reportedFraction = 0;
  return {
    signal: task.signal,
    onProgress: fraction => {
      if (fraction - reportedFraction >= MIN_PROGRESS_STEP) {
        reportedFraction = fraction;
        task.onProgress?.(fraction);
      }
    },
  };
}

/** Returns the options for a step that covers startFraction to endFraction of task's progress. */
export function createSubtask(
  task: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal: task.signal,
    onProgress: fraction => task.onProgress?.(interpolate(startFraction, endFraction, fraction)),
  };
}

/** Lets the interface run, then throws CancellationError if task was cancelled meanwhile. */
export async function yieldOrCancel(task: TaskOptions): Promise<void> {
  await yieldIfDue();
  throwIfAborted(task.signal);
}
