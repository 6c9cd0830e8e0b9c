/** FileSystem.copyFile rejects with this error when the destination volume has no free space. */
export class StorageFullError extends Error {
  constructor(destination: string, cause?: unknown) {
    super(`No free space to write destination (${destination})`, { cause });
    this.name = 'StorageFullError';
  }
}
