/** Builds both release bundles into build/, checks their sources and compiles them to bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { findDevelopmentSources } from './findDevelopmentSources';

const PLATFORMS = ['android', 'ios'];
const HOST = `${process.platform}-${process.arch}`;
const HERMESC_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, outputDirectory: string): string {
  const bundlePath = `${outputDirectory}/index.bundle`;
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
}

function checkSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sourceMap.sources.map(path => relative('.', path).replaceAll(sep, '/'));
  const developmentSources = findDevelopmentSources(sourcePaths);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }
  console.log(`${bundlePath}: ${sourcePaths.length} modules, no development code`);
}

function compileBundle(bundlePath: string): void {
  const hermesc = HERMESC_BY_HOST[HOST];
  if (hermesc === undefined) {
    console.warn(`${bundlePath}: not compiled, because hermesc has no build for ${HOST}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${hermesc}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

for (const platform of PLATFORMS) {
  const outputDirectory = `build/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  const bundlePath = buildBundle(platform, outputDirectory);
  checkSources(bundlePath);
  compileBundle(bundlePath);
}
