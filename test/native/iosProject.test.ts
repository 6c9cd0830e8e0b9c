import { existsSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { listFiles, readText, resolvePath } from './projectFiles';
import {
  infoPlist,
  listBuildPhaseFiles,
  listObjects,
  PROJECT_PATH,
  resolveFileReference,
} from './xcodeProject';

const ASSET_CATALOG = 'ios/Crestline/Images.xcassets';

it('defines every object that it references', () => {
  const project = readText(PROJECT_PATH);
  const definedIds = project.match(/(?<=^\t\t)[0-9A-F]{24}/gm);
  expect(new Set(project.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(definedIds));
});

it('names only files that exist, apart from build products and CocoaPods files', () => {
  const paths = listObjects('PBXFileReference')
    .filter(({ sourceTree }) => sourceTree !== 'BUILT_PRODUCTS_DIR')
    .filter(({ path }) => !path.includes('Pods-Crestline'))
    .map(resolveFileReference);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

it('compiles every Swift file', () => {
  const expectedPaths = listFiles('ios/Crestline', /\.swift$/);
  expect(listBuildPhaseFiles('Sources').sort()).toEqual(expectedPaths.sort());
});

it('bundles the asset catalogue, the privacy manifest and every translation', () => {
  const expectedPaths = listFiles('ios/Crestline', /\.(xcassets|xcprivacy|strings)$/);
  expect(listBuildPhaseFiles('Resources')).toEqual(expect.arrayContaining(expectedPaths));
});

it('builds the version of package.json for iPhone and iPad in both configurations', () => {
  const targetSettings = listObjects('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings)
    .filter(settings => 'PRODUCT_NAME' in settings);
  const expectedSettings = { MARKETING_VERSION: version, TARGETED_DEVICE_FAMILY: '"1,2"' };
  expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
});

it('starts the component that index.js registers', () => {
  expect(readText('ios/Crestline/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

it("runs MapLibre's hook after pod install", () => {
  expect(readText('ios/Podfile')).toMatch(/^\s+\$MLRN\.post_install\(installer\)$/m);
});

describe('the asset catalogue', () => {
  it('holds exactly the images that it names', () => {
    const namedPaths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(path => {
      const images: { filename: string }[] = JSON.parse(readText(path)).images ?? [];
      return images.map(({ filename }) => resolvePath(dirname(path), filename));
    });
    expect(namedPaths.sort()).toEqual(listFiles(ASSET_CATALOG, /\.png$/).sort());
  });

  it('has a 1024-pixel icon without the alpha channel that the App Store rejects', () => {
    const PNG_COLOR_TYPE_RGB = 2;
    const png = readFileSync(resolvePath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'));
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), type: png[25] };
    expect(header).toEqual({ width: 1024, height: 1024, type: PNG_COLOR_TYPE_RGB });
  });

  it("has the launch screen's image", () => {
    const { UIImageName } = infoPlist.UILaunchScreen;
    expect(existsSync(resolvePath(ASSET_CATALOG, `${UIImageName}.imageset`))).toBe(true);
  });

  it('gives the launch screen the header colour of each theme', () => {
    const { UIColorName } = infoPlist.UILaunchScreen;
    const colorSet: { colors: { color: { components: Record<string, string> } }[] } = JSON.parse(
      readText(`${ASSET_CATALOG}/${UIColorName}.colorset/Contents.json`),
    );
    const colors = colorSet.colors
      .map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
    expect(colors).toEqual([lightPalette.appBar, darkPalette.appBar]);
  });
});

it('forwards launch URLs on the notification that the root view posts at its first render', () => {
  const rootViewSource = readText(
    'node_modules/react-native/React/Fabric/Mounting/ComponentViews/Root/RCTRootComponentView.mm',
  );
  const [, notificationName] = rootViewSource.match(/postNotificationName:(\w+)/)!;
  expect(readText('ios/Crestline/SceneDelegate.swift')).toContain(
    `Notification.Name("${notificationName}")`,
  );
});
