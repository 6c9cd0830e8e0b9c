/** Paths are absolute and not percent-encoded. */
export interface FileSystem {
  /** Holds the database and the originals. */
  readonly dataDirectory: string;
  /** Holds files in transit and exports; the app clears it at launch. */
  readonly temporaryDirectory: string;
  /** Creates the directory and its parents, excluded from cloud backups. It may already exist. */
  makeDirectory(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** The range must lie within the file. */
  readBase64(path: string, position: number, length: number): Promise<string>;
  /** Creates the file if it is absent. Its directory must exist. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** source may be an Android content:// URI. destination must not exist. */
  copyFile(source: string, destination: string): Promise<void>;
  /** destination must not exist. */
  moveFile(source: string, destination: string): Promise<void>;
  /** Removes a file, or a directory with its content. Does nothing when path is absent. */
  remove(path: string): Promise<void>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
}
