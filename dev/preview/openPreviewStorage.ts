import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { initializeStorage } from '../../src/services/storage/initializeStorage';
import type { MemoryStorage } from '../standIns/createMemoryStorage';
import { importContent } from '../standIns/importContent';
import { InMemoryFileSystem } from '../standIns/InMemoryFileSystem';
import { SqlJsDatabase } from '../standIns/SqlJsDatabase';

const SNAPSHOT_KEY = 'crestline';
const SAMPLE_URLS = import.meta.glob<string>('../samples/*', {
  query: '?url',
  import: 'default',
  eager: true,
});

interface StorageSnapshot {
  databaseBytes: Uint8Array;
  files: Map<string, Blob>;
}

/** Restores storage from IndexedDB, where each commit saves it. The first launch imports samples. */
export async function openPreviewStorage(importsSamples: boolean): Promise<MemoryStorage> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const snapshot = await get<StorageSnapshot>(SNAPSHOT_KEY);
  const fileSystem = new InMemoryFileSystem(snapshot?.files);
  const database = new SqlJsDatabase(new sqlJs.Database(snapshot?.databaseBytes), databaseBytes => {
    const paths = fileSystem.listFiles(fileSystem.dataDirectory);
    const files = new Map(paths.map(path => [path, fileSystem.getFile(path)]));
    return set(SNAPSHOT_KEY, { databaseBytes, files } satisfies StorageSnapshot);
  });
  const storage = { database, fileSystem };

  if (!snapshot && importsSamples) {
    await initializeStorage(storage);
    for (const [path, url] of Object.entries(SAMPLE_URLS)) {
      const response = await fetch(url);
      await importContent(storage, path.replace('../samples/', ''), await response.blob());
    }
  }
  return storage;
}
