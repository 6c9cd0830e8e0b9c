import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { FONTS } from '../../src/theme/typography';
import { listFiles, readText, resolvePath } from './projectFiles';
import { infoPlist, listBuildPhaseFiles } from './xcodeProject';

const xcodeFontPaths = listBuildPhaseFiles('Resources').filter(path => path.endsWith('.ttf'));

/** A TrueType name table stores the PostScript name in UTF-16BE. */
function hasPostScriptName(fontPath: string, name: string): boolean {
  return readFileSync(fontPath).includes(Buffer.from(name, 'utf16le').swap16());
}

/** Maps each asset name that the Gradle task copyInterFonts produces to its source file. */
function readAndroidFontAssets(): Record<string, string> {
  const script = readText('android/app/build.gradle');
  const [, interDirectory] = script.match(/interDirectory = rootProject\.file\("(.+)"\)/)!;
  const [, pattern, replacement] = script.match(/rename '(.+)', '(.+)'/)!;
  return Object.fromEntries(
    Array.from(script.matchAll(/from "\$interDirectory\/(.+)"/g), ([, path]) => [
      basename(path).replace(new RegExp(pattern), replacement),
      resolvePath('android', interDirectory, path),
    ]),
  );
}

describe.each(Object.values(FONTS))('%s', fontFamily => {
  it('is the PostScript name of one font in the iOS target', () => {
    expect(xcodeFontPaths.filter(path => hasPostScriptName(path, fontFamily))).toHaveLength(1);
  });

  it('is the name of the Android asset that holds the same font', () => {
    const sourcePath = readAndroidFontAssets()[`${fontFamily}.ttf`];
    expect(hasPostScriptName(sourcePath, fontFamily)).toBe(true);
  });
});

it("registers the target's fonts and the icon packages' fonts on iOS", () => {
  const iconFontPaths = listFiles('node_modules/@react-native-vector-icons', /\.ttf$/);
  const expectedNames = [...xcodeFontPaths, ...iconFontPaths].map(path => basename(path));
  expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(expectedNames));
});
