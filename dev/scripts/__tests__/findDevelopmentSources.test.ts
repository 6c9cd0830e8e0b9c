import { findDevelopmentSources } from '../findDevelopmentSources';

it.each([
  'dev/preview/main.tsx',
  'test/FakeMapView.tsx',
  'src/geometry/__tests__/grade.test.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/maplibre-gl/dist/maplibre-gl.js',
  'node_modules/other/node_modules/sql.js/dist/sql-wasm.js',
])('reports %s', path => {
  expect(findDevelopmentSources(['index.js', path])).toEqual([path]);
});

it.each([
  'src/platform/device.ts',
  'node_modules/@maplibre/maplibre-gl-style-spec/dist/index.cjs',
  'node_modules/other/dev/index.js',
])('accepts %s', path => {
  expect(findDevelopmentSources([path])).toEqual([]);
});
