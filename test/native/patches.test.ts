import { readText } from './projectFiles';

const MAPLIBRE_KOTLIN_DIRECTORY =
  'node_modules/@maplibre/maplibre-react-native/android/src/main/java/org/maplibre/reactnative';

it("declares the range of react-native-fs's iOS read as integers, not pointers", () => {
  expect(readText('node_modules/react-native-fs/RNFSManager.m')).toMatch(
    /length: \(NSInteger\)length\s+position: \(NSInteger\)position/,
  );
});

it("replaces nil values before MapLibre's iOS log module builds its event", () => {
  expect(
    readText('node_modules/@maplibre/maplibre-react-native/ios/modules/logging/MLRNLogModule.mm'),
  ).toContain('@"tag" : filePath ?: @"", @"message" : message ?: @""');
});

it('initializes MapLibre before its Android offline module runs migrations', () => {
  expect(readText(`${MAPLIBRE_KOTLIN_DIRECTORY}/modules/MLRNOfflineModule.kt`)).toMatch(
    /MapLibre\.getInstance\(context\)\s+runMigrations\(\)/,
  );
});

it("queues MapLibre's first Android offline call behind its initialization", () => {
  expect(readText(`${MAPLIBRE_KOTLIN_DIRECTORY}/modules/MLRNOfflineModule.kt`)).toMatch(
    /fun getPacks[^}]+runOnUiQueueThread/,
  );
});

it('restores the layout listener of an Android marker that is added to the map again', () => {
  expect(
    readText(`${MAPLIBRE_KOTLIN_DIRECTORY}/components/annotations/markerview/MLRNMarkerView.kt`),
  ).toMatch(/fun addToMap[^}]+addOnLayoutChangeListener/);
});

it("keeps React's development renderer from enumerating typed arrays", () => {
  expect(
    readText('node_modules/react-native/Libraries/Renderer/implementations/ReactFabric-dev.js'),
  ).toMatch(/function addObjectToProperties.+\s+if \(ArrayBuffer\.isView\(object\)\) return;/);
});

it("reports a drag that ends on a snap point in bottom-sheet's phone build", () => {
  expect(
    readText('node_modules/@gorhom/bottom-sheet/src/hooks/useGestureEventsHandlersDefault.tsx'),
  ).toMatch(/destinationPoint === animatedPosition.value\) \{\s+animateToPosition/);
});
