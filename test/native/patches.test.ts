import { readText } from './projectFiles';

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
