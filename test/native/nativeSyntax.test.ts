import { basename } from 'node:path';
import { listFiles, readText, runPackageBinary } from './projectFiles';

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
const EMPTY_DESCENDANT = { stopBy: 'end', regex: '^$' };

describe.each([
  ['kotlin', 'source_file', listFiles('android/app/src', /\.kt$/)],
  ['swift', 'source_file', listFiles('ios/Crestline', /\.swift$/)],
  ['ruby', 'program', ['ios/Podfile']],
])('%s', (language, rootKind, paths) => {
  function hasSyntaxError(source: string): boolean {
    const rule = { any: [{ kind: 'ERROR' }, { kind: rootKind, has: EMPTY_DESCENDANT }] };
    const config = { id: 'syntax', language, rule };
    const args = ['scan', '--inline-rules', JSON.stringify(config), '--stdin', '--json'];
    return JSON.parse(runPackageBinary('ast-grep', args, source)).length > 0;
  }

  it.each(paths.map(path => [basename(path), path]))('parses %s', (_name, path) => {
    expect(hasSyntaxError(readText(path))).toBe(false);
  });

  it('reports a file that lacks a closing parenthesis', () => {
    expect(hasSyntaxError(readText(paths[0]).replace(/\)$/m, ''))).toBe(true);
  });
});
