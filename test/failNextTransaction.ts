import type { StorageAdapters } from '../src/platform/PlatformAdapters';

export function failNextTransaction({ database }: StorageAdapters) {
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}
