import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import {
  findElements,
  listFiles,
  readText,
  readXml,
  resolvePath,
  runPackageBinary,
} from './projectFiles';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const nativePackageNames = Object.keys(dependencies).filter(name =>
  existsSync(resolvePath('node_modules', name, 'android/src')),
);

it('links every native dependency on both platforms', () => {
  const config = JSON.parse(runPackageBinary('react-native', ['config']));
  const linkedNames = Object.keys(config.dependencies).filter(name => {
    const { android, ios } = config.dependencies[name].platforms;
    return android && ios;
  });
  expect(linkedNames).toEqual(nativePackageNames);
});

it("keeps only the network and vibration permissions of the libraries' manifests", () => {
  const permissions = nativePackageNames
    .flatMap(name => listFiles(`node_modules/${name}/android/src`, /AndroidManifest\w*\.xml$/))
    .concat(APP_MANIFEST)
    .flatMap(path => findElements(readXml(path), 'uses-permission'))
    .map(element => ({
      name: element.getAttribute('android:name'),
      isRemoved: element.getAttribute('tools:node') === 'remove',
    }));
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const names = permissions.map(({ name }) => name).filter(name => !removedNames.includes(name));
  expect(new Set(names)).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]),
  );
});

describe('codegen', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'crestline-codegen-'));

  beforeAll(() => {
    runPackageBinary('react-native', [
      'codegen',
      '--platform=all',
      '--outputPath',
      outputDirectory,
    ]);
  });
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('generates the abstract methods that ContentUrisModule.kt overrides', () => {
    const [specPath] = listFiles(outputDirectory, /NativeContentUrisSpec\.java$/);
    const [modulePath] = listFiles('android/app/src', /ContentUrisModule\.kt$/);
    const abstractMethods = readText(specPath).match(/(?<=public abstract void )\w+/g);
    expect(readText(modulePath).match(/(?<=override fun )\w+/g)).toEqual(abstractMethods);
  });

  it("registers the libraries' components on iOS", () => {
    const [providerPath] = listFiles(outputDirectory, /RCTThirdPartyComponentsProvider\.mm$/);
    expect(readText(providerPath)).toContain('@"MLRNMapView"');
  });
});
