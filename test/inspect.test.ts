import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildGpxFixture } from './fixtures/buildGpxFixture';
import { buildNorthboundPoints } from './fixtures/buildSegments';

const directory = mkdtempSync(join(tmpdir(), 'crestline-inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName: string, content: string) {
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

function runInspect(...commandArguments: string[]) {
  const output = execFileSync(process.execPath, [
    '--import',
    'tsx',
    'dev/scripts/inspect.ts',
    ...commandArguments,
  ]);
  return String(output)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

const climbFile = writeInput(
  'climb.gpx',
  buildGpxFixture({ type: 'running', tracks: [buildNorthboundPoints([100, 200], 1000)] }),
);

it('prints one line for each file, with its figures or its error', () => {
  const garbageFile = writeInput('garbage.gpx', 'garbage');
  // 1,000 m plus 100 m × 7.92, at 10 km/h.
  const expectedFigures = { distanceM: 1000, gainM: 100, estimatedDurationS: 645, climbCount: 1 };

  expect(runInspect(climbFile, garbageFile)).toMatchObject([
    { file: climbFile, name: 'climb', ...expectedFigures },
    { file: garbageFile, error: 'File could not be read' },
  ]);
});

it('reverses the route with --reverse', () => {
  expect(runInspect('--reverse', climbFile)).toMatchObject([{ gainM: 0, lossM: 100 }]);
});

it('limits the export with --max-points', () => {
  runInspect(
    '--export=gpx',
    `--output-directory=${directory}`,
    '--max-points=50',
    'dev/samples/three-lakes-run.gpx',
  );
  expect(readFileSync(join(directory, '0.gpx'), 'utf8').match(/<trkpt/g)).toHaveLength(50);
});
