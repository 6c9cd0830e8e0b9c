import JSZip from 'jszip';
import { serializeZip, type ZipEntry } from '../serializeZip';

function buildEntry(name: string, parts: string[]): ZipEntry {
  return {
    name,
    writeContent: async sink => {
      for (const part of parts) {
        await sink(new TextEncoder().encode(part));
      }
    },
  };
}

async function writeArchive(entries: ZipEntry[], chunks: Uint8Array[] = []) {
  await serializeZip(entries, async bytes => void chunks.push(bytes), {});
  return Buffer.concat(chunks);
}

it('stores each entry under its name', async () => {
  const entries = [buildEntry('山.gpx', ['one', 'two']), buildEntry('b.gpx', ['three'])];
  const { files } = await JSZip.loadAsync(await writeArchive(entries), { checkCRC32: true });
  expect(await files['山.gpx'].async('string')).toBe('onetwo');
  expect(await files['b.gpx'].async('string')).toBe('three');
});

it('deflates the content', async () => {
  const archive = await writeArchive([buildEntry('a.gpx', ['a'.repeat(100_000)])]);
  expect(archive.length).toBeLessThan(1_000);
});

it('requests an entry only after the previous one has been written', async () => {
  const entryEndSignature = 'PK\x07\x08';
  const chunks: Uint8Array[] = [];
  const writtenEntryCounts: number[] = [];
  const writeContent = async () => {
    writtenEntryCounts.push(Buffer.concat(chunks).toString().split(entryEndSignature).length - 1);
  };
  const entries = ['a', 'b', 'c'].map(name => ({ name, writeContent }));
  await writeArchive(entries, chunks);
  expect(writtenEntryCounts).toEqual([0, 1, 2]);
});

it('rejects when the content of an entry fails', async () => {
  const entry = { name: 'a', writeContent: () => Promise.reject(new Error('SQLITE_IOERR')) };
  await expect(writeArchive([entry])).rejects.toThrow('SQLITE_IOERR');
});
