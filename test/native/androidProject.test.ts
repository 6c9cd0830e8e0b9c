import { basename, dirname } from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { findElements, listFiles, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/);

/** Returns the resources that a file defines, in the form `@color/accent`. */
function listDefinedResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  const root = readXml(path);
  return type === 'values'
    ? findElements(root, '*').map(element => `@${element.tagName}/${element.getAttribute('name')}`)
    : [`@${type}/${basename(path, '.xml')}`];
}

function readColors(directoryName: string) {
  const root = readXml(`${MAIN_DIRECTORY}/res/${directoryName}/colors.xml`);
  return Object.fromEntries(
    findElements(root, 'color').map(color => [color.getAttribute('name'), color.textContent]),
  );
}

it('defines every resource that it references', () => {
  const definedResources = resourcePaths.flatMap(listDefinedResources);
  const references = [`${MAIN_DIRECTORY}/AndroidManifest.xml`, ...resourcePaths].flatMap(
    path => readText(path).match(/@(color|drawable|mipmap|string|style|xml)\/\w+/g) ?? [],
  );
  // AppCompat defines the abc_ resources.
  const appReferences = references.filter(reference => !reference.includes('/abc_'));
  expect(definedResources).toEqual(expect.arrayContaining(appReferences));
});

it('has an adaptive icon with a monochrome layer', () => {
  const icon = readXml(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`);
  const layerNames = findElements(icon, '*').map(layer => layer.tagName);
  expect(layerNames).toEqual(['background', 'foreground', 'monochrome']);
});

it("draws the icon and the launch screen in the theme's colours", () => {
  expect(readColors('values')).toEqual({
    accent: lightPalette.accent,
    app_bar: lightPalette.appBar,
    on_accent: lightPalette.onAccent,
    summit: lightPalette.summit,
  });
  expect(readColors('values-night')).toEqual({ app_bar: darkPalette.appBar });
});

it('starts the component that index.js registers', () => {
  const activity = readText(`${MAIN_DIRECTORY}/java/app/crestline/routes/MainActivity.kt`);
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('is edge-to-edge on every Android version', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

it('has the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
});

it('does not sign a release with the debug key', () => {
  expect(readText('android/app/build.gradle')).not.toMatch(/release \{[^}]*signingConfigs\.debug/);
});
