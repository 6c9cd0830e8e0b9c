import { parseArgs } from 'node:util';
import { inspectFile } from './inspectFile';

async function main(): Promise<void> {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  for (const file of files) {
    console.log(JSON.stringify(await inspectFile(file)));
  }
}

main();
