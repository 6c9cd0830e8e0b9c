/** A file that the user picked or that another app shared. */
export interface ExternalFile {
  /**
   * A source for FileSystem.copyFile: a decoded absolute path or an Android content:// URI.
   * It is null when the other app supplied no URI that this app may open.
   */
  path: string | null;
  /** The display name, when the provider has one. */
  name: string | null;
  /** The size that the provider declares, when it has one. */
  sizeBytes: number | null;
  /** True when the system made this copy for the app, which removes it after the import. */
  isTemporaryCopy: boolean;
}

/** A file inside FileSystem.temporaryDirectory. Recipients see its on-disk name. */
export interface OutgoingFile {
  path: string;
  name: string;
  mimeType: string;
}

export interface DocumentPicker {
  /** Resolves with an empty list when the user cancels. */
  pickFiles(): Promise<ExternalFile[]>;
  /** Lets the user choose a destination. Resolves with false when the user cancels. */
  saveFile(file: OutgoingFile): Promise<boolean>;
}

export interface IncomingFiles {
  /**
   * Delivers each shared file once, including those that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (files: ExternalFile[]) => void): () => void;
}

export interface ShareSheet {
  /**
   * Resolves with true when the system confirms the share. Android reports most completed shares
   * like a dismissal, so false does not mean that the file was not sent.
   */
  shareFile(file: OutgoingFile): Promise<boolean>;
}
