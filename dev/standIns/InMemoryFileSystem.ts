import type { ExternalFile } from '../../src/platform/fileExchange';
import type { FileSystem } from '../../src/platform/FileSystem';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';

/** A file system in memory that is as strict as the stricter of Android and iOS. */
export class InMemoryFileSystem implements FileSystem {
  readonly dataDirectory = '/app/data';
  readonly temporaryDirectory = '/app/cache/temporary';
  private readonly directories = new Set<string>();
  private externalFileCount = 0;

  /** files maps each path to its content. */
  constructor(readonly files = new Map<string, Blob>()) {}

  /** Stores a file outside the app's directories, as a picker or another app would provide it. */
  addExternalFile(name: string | null, content: BlobPart): ExternalFile {
    const path = `/external/${this.externalFileCount++}`;
    const blob = new Blob([content]);
    this.files.set(path, blob);
    return { path, name, sizeBytes: blob.size, isTemporaryCopy: true };
  }

  /** Returns the paths of the files in directory and its subdirectories. */
  listFiles(directory: string): string[] {
    return [...this.files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  getFile(path: string): Blob {
    const blob = this.files.get(path);
    if (!blob) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return blob;
  }

  async makeDirectory(path: string): Promise<void> {
    for (let directory = path; directory; directory = getParentDirectory(directory)) {
      this.directories.add(directory);
    }
  }

  async exists(path: string): Promise<boolean> {
    return this.files.has(path) || this.directories.has(path);
  }

  async getSizeBytes(path: string): Promise<number> {
    return this.getFile(path).size;
  }

  async readBase64(path: string, position: number, length: number): Promise<string> {
    const blob = this.getFile(path);
    if (position + length > blob.size) {
      throw new RangeError(
        `position + length (${position + length}) exceeds the size (${blob.size})`,
      );
    }
    return toBase64(new Uint8Array(await blob.slice(position, position + length).arrayBuffer()));
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    this.writeFile(path, new Blob([this.files.get(path) ?? '', fromBase64(base64)]));
  }

  async copyFile(source: string, destination: string): Promise<void> {
    this.createFile(destination, this.getFile(source));
  }

  async moveFile(source: string, destination: string): Promise<void> {
    this.createFile(destination, this.getFile(source));
    this.files.delete(source);
  }

  async remove(path: string): Promise<void> {
    for (const entry of [...this.files.keys(), ...this.directories]) {
      if (entry === path || entry.startsWith(`${path}/`)) {
        this.files.delete(entry);
        this.directories.delete(entry);
      }
    }
  }

  async computeSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.getFile(path).arrayBuffer());
    return toHex(new Uint8Array(digest));
  }

  private createFile(path: string, content: Blob): void {
    if (this.files.has(path)) {
      throw new Error(`EEXIST: a file already exists at path ${path}`);
    }
    this.writeFile(path, content);
  }

  private writeFile(path: string, content: Blob): void {
    if (!this.directories.has(getParentDirectory(path))) {
      throw new Error(`ENOENT: no directory for path ${path}`);
    }
    if (/[#?%]/.test(path)) {
      throw new Error(`react-native-fs on Android misparses #, ? and % in path ${path}`);
    }
    this.files.set(path, content);
  }
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
