import plist from 'plist';
import { readText } from './projectFiles';
import { infoPlist } from './xcodeProject';

const USAGE_DESCRIPTION_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

describe.each([
  ['gpx', 'com.topografix.gpx', 'public.xml'],
  ['kml', 'com.google.earth.kml', 'public.xml'],
  ['kmz', 'com.google.earth.kmz', 'com.pkware.zip-archive'],
])('.%s', (extension, identifier, parentIdentifier) => {
  it('has an imported type declaration', () => {
    expect(infoPlist.UTImportedTypeDeclarations).toContainEqual(
      expect.objectContaining({
        UTTypeIdentifier: identifier,
        UTTypeConformsTo: [parentIdentifier],
        UTTypeTagSpecification: expect.objectContaining({
          'public.filename-extension': [extension],
        }),
      }),
    );
  });

  it('is a document type', () => {
    expect(infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSItemContentTypes: [identifier] }),
    );
  });
});

it("receives a copy of a shared file, never the user's original", () => {
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

it("leaves the status bar to view controllers, as the navigator's statusBarStyle requires", () => {
  expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

it('runs one scene through SceneDelegate', () => {
  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
});

it('allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  'lists portrait and both landscape orientations in %s',
  key => {
    expect(infoPlist[key]).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  },
);

it.each(USAGE_DESCRIPTION_KEYS)('has the %s that App Store validation requires', key => {
  expect(infoPlist[key]).toMatch(/\S/);
});

it.each(['en', 'es', 'pt'])('translates the usage descriptions into %s', language => {
  const strings = readText(`ios/Crestline/${language}.lproj/InfoPlist.strings`);
  const keys = Array.from(strings.matchAll(/^"(\w+)" = ".+";$/gm), ([, key]) => key);
  expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
});

describe('the privacy manifest', () => {
  const privacyManifest = plist.parse(readText('ios/Crestline/PrivacyInfo.xcprivacy'));

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['FileTimestamp', 'DiskSpace'])("gives a reason for react-native-fs's %s API", name => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
      NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
    });
  });
});
