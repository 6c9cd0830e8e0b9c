/**
 * Usage: npm run check:exports -- CORPUS_DIRECTORY SCHEMA_DIRECTORY
 *
 * CORPUS_DIRECTORY holds route files and their expected.json, and SCHEMA_DIRECTORY holds gpx.xsd and
 * kml22gx.xsd. xmllint, gpsbabel and ogr2ogr must be on PATH.
 */
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { checkFileExports } from './exportChecks/checkFileExports';

async function listImportableFiles(corpusDirectory: string): Promise<string[]> {
  const expectedJson = await readFile(join(corpusDirectory, 'expected.json'), 'utf8');
  return Object.entries<object>(JSON.parse(expectedJson))
    .filter(([, expected]) => !('error' in expected))
    .map(([file]) => join(corpusDirectory, file));
}

async function checkExports(corpusDirectory: string, schemaDirectory: string): Promise<void> {
  const files = await listImportableFiles(corpusDirectory);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'crestline-exports-'));
  let passCount = 0;
  try {
    await pLimit(availableParallelism()).map(files, async (file, index) => {
      const outputStem = join(outputDirectory, String(index));
      const failures = await checkFileExports(file, outputStem, schemaDirectory);
      failures.forEach(failure => console.error(`${file}: ${failure}`));
      passCount += failures.length === 0 ? 1 : 0;
    });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  console.log(`The exports of ${passCount} of ${files.length} files pass every check`);
  process.exitCode = passCount > 0 && passCount === files.length ? 0 : 1;
}

if (process.argv.length === 4) {
  checkExports(process.argv[2], process.argv[3]);
} else {
  console.error('Usage: npm run check:exports -- CORPUS_DIRECTORY SCHEMA_DIRECTORY');
  process.exitCode = 2;
}
