/** Usage: npm run check:corpus -- DIRECTORY, which holds route files and their expected.json. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inspectFile, type Inspection } from './inspectFile';
import { listMismatches } from './listMismatches';

async function checkCorpus(directory: string): Promise<void> {
  const expectedJson = await readFile(join(directory, 'expected.json'), 'utf8');
  const expectations = Object.entries<Inspection>(JSON.parse(expectedJson));
  let matchCount = 0;
  for (const [file, expected] of expectations) {
    const mismatches = listMismatches(expected, await inspectFile(join(directory, file)));
    if (mismatches.length === 0) {
      matchCount++;
    } else {
      console.error(`${file}: ${mismatches.join('; ')}`);
    }
  }
  console.log(`${matchCount} of ${expectations.length} files match expected.json`);
  process.exitCode = matchCount > 0 && matchCount === expectations.length ? 0 : 1;
}

if (process.argv.length === 3) {
  checkCorpus(process.argv[2]);
} else {
  console.error('Usage: npm run check:corpus -- DIRECTORY');
  process.exitCode = 2;
}
