import { serializeRoute } from '../../formats/serializeRoute';
import type { OutgoingFile } from '../../platform/fileExchange';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { ExportContent, ExportFormat, ExportOptions } from '../../types/export';
import type { TaskOptions } from '../../types/task';
import { createSubtask, throttleProgress } from '../../utils/taskSteps';
import { createFileSink } from '../storage/createFileSink';
import { applyExportOptions } from './applyExportOptions';
import { createOutgoingFile } from './createOutgoingFile';
import { buildFileName } from './exportFileNames';

/** The share of the progress that a point limit takes, which leaves few points to write. */
const POINT_LIMIT_PROGRESS = 0.9;

interface ExportRequest extends ExportOptions {
  format: ExportFormat;
  /** As the user typed it. Defaults to the content's name. */
  fileName?: string;
}

/** Writes content to a new temporary file. A failed or cancelled export leaves no file. */
export async function exportRoute(
  { fileSystem }: StorageAdapters,
  content: ExportContent,
  { format, fileName = content.name, ...options }: ExportRequest,
  task: TaskOptions = {},
): Promise<OutgoingFile> {
  const throttledTask = throttleProgress(task);
  const optionsProgress = options.maxPointCount === undefined ? 0 : POINT_LIMIT_PROGRESS;
  const optionsTask = createSubtask(throttledTask, 0, optionsProgress);
  const writeTask = createSubtask(throttledTask, optionsProgress, 1);

  const result = await applyExportOptions(content, options, optionsTask);
  return createOutgoingFile(fileSystem, buildFileName(fileName, format), format, path =>
    serializeRoute(result, format, createFileSink(fileSystem, path), writeTask),
  );
}
