import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { InMemoryFileSystem } from '../../../dev/standIns/InMemoryFileSystem';
import { SqlJsDatabase } from '../../../dev/standIns/SqlJsDatabase';
import { loadRouteDetail } from '../../services/loadRoutes';
import { initializeStorage } from '../../services/storage/initializeStorage';
import { MIGRATIONS } from '../migrations';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

it.each(VERSIONS)('opens a route stored by schema version %d', async version => {
  const connection = new (await initSqlJs()).Database();
  connection.exec(readFileSync(`test/fixtures/databases/version${version}.sql`, 'utf8'));
  const storage = { database: new SqlJsDatabase(connection), fileSystem: new InMemoryFileSystem() };
  await initializeStorage(storage);

  expect(await loadRouteDetail(storage, 'r1')).toMatchObject({
    route: {
      name: 'Hütte',
      originalFilePath: 'originals/r1.gpx',
      activityHint: 'hiking',
      editVersion: 3,
      bounds: { minLat: 47, maxLat: 47.009 },
      stats: { distanceM: 1000.75, gainM: 60 },
      thumbnail: { linePath: 'M50 100L50 0' },
    },
    segments: [
      {
        kind: 'track',
        name: 'Day 1',
        groupIndex: 0,
        isIncludedInStats: true,
        points: {
          lat: Float64Array.of(47, 47.009),
          lon: Float64Array.of(11, 11),
          ele: Float64Array.of(100, 160),
          time: Float64Array.of(Date.parse('2026-05-01T10:00:00Z'), NaN),
          cumDist: Float64Array.of(0, 1000.75),
        },
      },
    ],
    waypoints: [
      {
        name: 'Spring',
        description: 'Last water',
        symbol: 'Drinking Water',
        lat: 47.005,
        lon: 11,
        ele: 130,
        time: '2026-05-01T10:05:00.000Z',
      },
    ],
  });
});
