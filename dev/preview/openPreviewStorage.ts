import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { initializeStorage } from '../../src/services/storage/initializeStorage';
import type { MemoryStorage } from '../standIns/createMemoryStorage';
import { importContent } from '../standIns/importContent';
import { InMemoryFileSystem } from '../standIns/InMemoryFileSystem';
import { SqlJsDatabase } from '../standIns/SqlJsDatabase';

const SNAPSHOT_KEY = 'crestline';
/** In import order. The Library lists the last one first. */
const SAMPLE_FILE_NAMES = [
  'innsbruck-old-town.kml',
  'zirbenweg-planned.gpx',
  'three-lakes-run.gpx',
  'karwendel-gravel-round.kmz',
  'karwendel-hut-tour.gpx',
  'innsbruck-to-kuehtai.gpx',
  'nordkette-ridge-loop.gpx',
];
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
    for (const fileName of SAMPLE_FILE_NAMES) {
      const response = await fetch(SAMPLE_URLS[`../samples/${fileName}`]);
      await importContent(storage, fileName, await response.blob());
    }
  }
  return storage;
}
