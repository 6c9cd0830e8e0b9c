import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import type { OutgoingFile } from '../../platform/fileExchange';
import { showSnackbar } from '../../stores/snackbarStore';
import type { TaskOptions } from '../../types/task';
import { throwIfAborted } from '../../utils/CancellationError';

/** A quicker export shows no progress, and the second half of a double tap cannot hit Cancel. */
const PROGRESS_DELAY_MS = 300;

export type ExportDestination = 'shareSheet' | 'documentPicker';
type WriteFile = (task: TaskOptions) => Promise<OutgoingFile>;

export interface FileExport {
  /** From 0 to 1 while a slow file is written, otherwise null. */
  progress: number | null;
  hasFailed: boolean;
  /** Does nothing while another export runs. */
  startExport: (destination: ExportDestination, writeFile: WriteFile) => void;
  cancelExport: () => void;
}

/**
 * Writes a file, passes it to the system, and calls onDone if the system confirms that it was shared
 * or saved. Unmounting cancels the export.
 */
export function useFileExport(onDone: () => void): FileExport {
  const { documentPicker, haptics, shareSheet } = useAdapters();
  const { t } = useTranslation();
  const controllerRef = useRef<AbortController | null>(null);
  const [isProgressVisible, setIsProgressVisible] = useState(false);
  const [fraction, setFraction] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function writeWithProgress(
    writeFile: WriteFile,
    signal: AbortSignal,
  ): Promise<OutgoingFile> {
    const timeout = setTimeout(() => setIsProgressVisible(true), PROGRESS_DELAY_MS);
    setFraction(0);
    try {
      return await writeFile({ signal, onProgress: setFraction });
    } finally {
      clearTimeout(timeout);
      setIsProgressVisible(false);
    }
  }

  async function sendFile(file: OutgoingFile, destination: ExportDestination): Promise<boolean> {
    if (destination === 'shareSheet') {
      return shareSheet.shareFile(file);
    }
    const isSaved = await documentPicker.saveFile(file);
    if (isSaved) {
      haptics.playEffect('success');
      showSnackbar({ text: t('exporting.saved', { fileName: file.name }) });
    }
    return isSaved;
  }

  async function startExport(destination: ExportDestination, writeFile: WriteFile): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    Keyboard.dismiss();
    setHasFailed(false);
    try {
      const file = await writeWithProgress(writeFile, controller.signal);
      throwIfAborted(controller.signal);
      if (await sendFile(file, destination)) {
        onDone();
      }
    } catch {
      setHasFailed(!controller.signal.aborted);
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    progress: isProgressVisible ? fraction : null,
    hasFailed,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
