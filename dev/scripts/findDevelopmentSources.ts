const DEVELOPMENT_DIRECTORY = /^(dev|test|e2e|bench)\/|^src\/(.+\/)?__tests__\//;
const PREVIEW_PACKAGE = /(^|\/)node_modules\/(react-native-web|maplibre-gl|sql\.js)\//;

/** Returns the sourcePaths, relative to the project root, that a release must not contain. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(path => DEVELOPMENT_DIRECTORY.test(path) || PREVIEW_PACKAGE.test(path));
}
