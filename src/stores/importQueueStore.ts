import { create } from 'zustand';
import type { ExternalFile } from '../platform/fileExchange';
import type { ImportOutcome } from '../services/import/importExternalFile';
import type { ImportProgress } from '../services/import/importRoute';

/** The import that is running. */
export interface ImportJob {
  files: ExternalFile[];
  /** The index of the file that progress describes. */
  fileIndex: number;
  progress: ImportProgress;
  controller: AbortController;
}

export interface FileResult {
  file: ExternalFile;
  outcome: ImportOutcome;
}

interface ImportQueueState {
  /** The files that the next job imports together. */
  pendingFiles: ExternalFile[];
  job: ImportJob | null;
  /** The results that the user has not dismissed yet. */
  results: FileResult[];
}

export const useImportQueueStore = create<ImportQueueState>(() => ({
  pendingFiles: [],
  job: null,
  results: [],
}));

export function enqueueFiles(files: ExternalFile[]): void {
  useImportQueueStore.setState(({ pendingFiles }) => ({
    pendingFiles: [...pendingFiles, ...files],
  }));
}

export function dequeueFiles(): ExternalFile[] {
  const { pendingFiles } = useImportQueueStore.getState();
  useImportQueueStore.setState({ pendingFiles: [] });
  return pendingFiles;
}

/** Appends result, or replaces the earlier result of the same file. */
export function recordResult(result: FileResult): void {
  useImportQueueStore.setState(({ results }) => ({
    results: results.some(({ file }) => file === result.file)
      ? results.map(other => (other.file === result.file ? result : other))
      : [...results, result],
  }));
}
