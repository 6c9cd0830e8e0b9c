import { createMemoryStorage, type MemoryStorage } from '../dev/standIns/createMemoryStorage';
import { importContent } from '../dev/standIns/importContent';
import { trimSegments } from '../src/geometry/trimSegments';
import type { FileSystem } from '../src/platform/FileSystem';
import { deleteRoutes } from '../src/services/deleteRoutes';
import { duplicateRoute } from '../src/services/duplicateRoute';
import { editRoute } from '../src/services/editRoute';
import { importRoute } from '../src/services/import/importRoute';
import { restoreOriginal } from '../src/services/restoreOriginal';
import { initializeStorage } from '../src/services/storage/initializeStorage';
import { buildGpxFixture } from './fixtures/buildGpxFixture';
import { buildNorthboundPoints, buildWaypoint, offsetCoordinate } from './fixtures/buildSegments';
import { insertWeatherSample } from './fixtures/insertWeatherSample';
import { FALLBACK_NAMES } from './fixtures/parseFixture';

const FILE_METHODS: (keyof FileSystem)[] = [
  'makeDirectory',
  'exists',
  'getSizeBytes',
  'readBase64',
  'appendBase64',
  'copyFile',
  'moveFile',
  'remove',
  'computeSha256',
];
/** Removing a temporary file is the only step whose failure an operation may ignore. */
const CLEANUP_STEP = 'remove';

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type Operation = (fixture: Fixture) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  import: ({ storage, externalFile }) =>
    importRoute(storage, externalFile, { fallbackNames: FALLBACK_NAMES }),
  rename: ({ storage, detail }) => editRoute(storage, detail, { name: 'Renamed' }),
  trim: ({ storage, detail }) =>
    editRoute(storage, detail, {
      segments: trimSegments(detail.segments, detail.path, { startIndex: 1, endIndex: 4 }),
    }),
  'waypoint edit': ({ storage, detail }) =>
    editRoute(storage, detail, { waypoints: [buildWaypoint({ name: 'Spring' })] }),
  restore: async ({ storage, detail }) =>
    editRoute(
      storage,
      detail,
      await restoreOriginal(storage.fileSystem, detail.route, FALLBACK_NAMES),
    ),
  duplicate: ({ storage, detail }) => duplicateRoute(storage, detail, 'Copy'),
  delete: ({ storage, detail }) => deleteRoutes(storage, [detail.route]),
  'delete of two routes': ({ storage, detail, otherDetail }) =>
    deleteRoutes(storage, [detail.route, otherDetail.route]),
};

function buildRouteFile(name: string) {
  return buildGpxFixture({
    name,
    tracks: [
      buildNorthboundPoints([100, 110, 120]),
      buildNorthboundPoints([130, 140, 150], 100, 500),
    ],
    waypoints: [{ ...offsetCoordinate(100), name: 'Hut' }],
  });
}

/** Returns storage with two routes, a cached weather sample and a file that is not yet imported. */
async function createFixture() {
  const storage = await createMemoryStorage();
  const detail = await importContent(storage, 'first.gpx', buildRouteFile('First'));
  const otherDetail = await importContent(storage, 'second.gpx', buildRouteFile('Second'));
  await insertWeatherSample(storage, detail.route.id);
  const externalFile = storage.fileSystem.addExternalFile('third.gpx', buildRouteFile('Third'));
  return { storage, detail, otherDetail, externalFile };
}

/** Returns every row of every table and the content of every file. */
async function dumpStorage({ database, fileSystem }: MemoryStorage) {
  const dump: Record<string, string> = {};
  for (const { name } of await database.execute<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    dump[name] = JSON.stringify(await database.execute(`SELECT * FROM ${name}`), (_, value) =>
      value?.byteLength === undefined ? value : Buffer.from(value).toString('hex'),
    );
  }
  for (const [path, blob] of fileSystem.files) {
    dump[path] = await blob.text();
  }
  return dump;
}

/** Runs the operation and makes its SQL statement or file call at faultIndex throw. */
async function runWithFault(operation: Operation, fixture: Fixture, faultIndex: number | null) {
  const { database, fileSystem } = fixture.storage;
  const steps: string[] = [];
  function recordStep(step: string) {
    steps.push(step);
    if (steps.length - 1 === faultIndex) {
      throw new Error(`Injected fault at step ${faultIndex}: ${step}`);
    }
  }

  const runStatement = database.runStatement.bind(database);
  const spies = [
    jest.spyOn(database, 'runStatement').mockImplementation((sql, parameters) => {
      recordStep(sql);
      return runStatement(sql, parameters);
    }),
    ...FILE_METHODS.map(methodName => {
      const callMethod = fileSystem[methodName].bind(fileSystem);
      return jest.spyOn(fileSystem, methodName).mockImplementation(async (...parameters) => {
        recordStep(methodName);
        return callMethod(...parameters);
      });
    }),
  ];
  const [{ status }] = await Promise.allSettled([operation(fixture)]);
  spies.forEach(spy => spy.mockRestore());
  return { status, steps };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  it('writes in exactly one transaction', async () => {
    const { status, steps } = await runWithFault(operation, await createFixture(), null);
    expect(status).toBe('fulfilled');
    expect(steps.filter(step => step === 'BEGIN' || step === 'COMMIT')).toEqual([
      'BEGIN',
      'COMMIT',
    ]);
  });

  it('rejects and changes no row and no file when any one step fails', async () => {
    const { steps } = await runWithFault(operation, await createFixture(), null);
    const fixture = await createFixture();
    const initialDump = await dumpStorage(fixture.storage);

    for (const [faultIndex, step] of steps.entries()) {
      if (step !== CLEANUP_STEP) {
        const { status } = await runWithFault(operation, fixture, faultIndex);
        const dump = await dumpStorage(fixture.storage);
        expect({ step, status, dump }).toEqual({ step, status: 'rejected', dump: initialDump });
      }
    }
  });
});

it.each(['import', 'duplicate', 'delete'])(
  '%s succeeds when only its cleanup fails',
  async name => {
    const { steps } = await runWithFault(OPERATIONS[name], await createFixture(), null);
    const fixture = await createFixture();
    const { fileSystem } = fixture.storage;
    expect(steps).toContain(CLEANUP_STEP);

    const { status } = await runWithFault(OPERATIONS[name], fixture, steps.indexOf(CLEANUP_STEP));
    await initializeStorage(fixture.storage);

    expect(status).toBe('fulfilled');
    expect(fileSystem.listFiles(fileSystem.temporaryDirectory)).toEqual([]);
  },
);
