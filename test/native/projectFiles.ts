import { DOMParser, type Element } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const PROJECT_ROOT = resolve(__dirname, '../..');

export function resolvePath(...segments: string[]): string {
  return resolve(PROJECT_ROOT, ...segments);
}

export function readText(path: string): string {
  return readFileSync(resolvePath(path), 'utf8');
}

/** Returns the absolute paths under directory, at any depth, that match pattern. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => resolvePath(directory, path));
}

/** Returns the root element. Throws when the file is not well-formed. */
export function readXml(path: string): Element {
  return new DOMParser().parseFromString(readText(path), 'text/xml').documentElement!;
}

export function findElements(parent: Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Runs an executable of an installed package and returns its standard output. */
export function runPackageBinary(name: string, args: string[], input?: string): string {
  return execFileSync(resolvePath('node_modules/.bin', name), args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    input,
    stdio: 'pipe',
  });
}
