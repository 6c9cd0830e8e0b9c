import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '../locales/en';

const SOURCE_DIRECTORY = join(__dirname, '../..');
const SOURCE_TEXT = readdirSync(SOURCE_DIRECTORY, { encoding: 'utf8', recursive: true })
  .filter(path => /\.tsx?$/.test(path) && !/locales|__tests__/.test(path))
  .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
  .join('\n');

/** Returns the dotted key of each text, without its plural suffix. */
function listKeys(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === 'string'
      ? prefix + name.replace(/_(one|other)$/, '')
      : listKeys(child, `${prefix}${name}.`),
  );
}

/** Accepts `a.b.c` when the source has a template that starts with `a.b.${` and the word `c`. */
function isBuiltByTemplate(key: string) {
  const names = key.split('.');
  return names.some(
    (name, index) =>
      index > 0 &&
      SOURCE_TEXT.includes('`' + names.slice(0, index).join('.') + '.${') &&
      new RegExp(`\\b${name}\\b`).test(SOURCE_TEXT),
  );
}

it('uses every English key in the source', () => {
  const unusedKeys = listKeys(en).filter(
    key => !SOURCE_TEXT.includes(`'${key}'`) && !isBuiltByTemplate(key),
  );
  expect(unusedKeys).toEqual([]);
});
