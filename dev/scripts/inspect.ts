import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { reverseSegments } from '../../src/geometry/reverseSegments';
import { editRoute } from '../../src/services/editRoute';
import { getExportContent } from '../../src/services/export/exportContent';
import { exportRoute } from '../../src/services/export/exportRoute';
import { inspectFile, type RouteProcessor } from './inspectFile';

const USAGE =
  'Usage: npm run -s inspect -- [--reverse] [--export gpx|kml|kmz|geojson --output-directory DIRECTORY [--max-points N]] FILE...';

const optionsSchema = z
  .object({
    files: z.array(z.string()).min(1, 'Name at least one file'),
    reverse: z.boolean().optional(),
    export: z.enum(['gpx', 'kml', 'kmz', 'geojson']).optional(),
    'output-directory': z.string().optional(),
    'max-points': z.coerce.number().int().min(2).optional(),
  })
  .refine(
    options => !options.export === !options['output-directory'],
    '--export and --output-directory require each other',
  )
  .refine(options => options.export || !options['max-points'], '--max-points requires --export');

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        reverse: { type: 'boolean' },
        export: { type: 'string' },
        'output-directory': { type: 'string' },
        'max-points': { type: 'string' },
      },
    });
    return optionsSchema.parse({ ...values, files: positionals });
  } catch (error) {
    console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : error}\n${USAGE}`);
    process.exit(2);
  }
}

function createProcessor(options: Options, fileIndex: number): RouteProcessor {
  const {
    reverse,
    export: format,
    'output-directory': directory,
    'max-points': maxPointCount,
  } = options;
  return async (storage, imported) => {
    const detail = reverse
      ? await editRoute(storage, imported, { segments: await reverseSegments(imported.segments) })
      : imported;
    if (format && directory) {
      const { path } = await exportRoute(storage, getExportContent(detail), {
        format,
        maxPointCount,
      });
      const bytes = new Uint8Array(await storage.fileSystem.getFile(path).arrayBuffer());
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${fileIndex}.${format}`), bytes);
    }
    return detail;
  };
}

async function main(): Promise<void> {
  const options = parseOptions();
  for (const [fileIndex, file] of options.files.entries()) {
    console.log(JSON.stringify(await inspectFile(file, createProcessor(options, fileIndex))));
  }
}

main();
