import { spawnSync } from 'node:child_process';
import { resolvePath } from './projectFiles';

const UNSUPPORTED_STATEMENTS = [
  'new TextDecoder();',
  'structuredClone({});',
  '[2, 1].toSorted();',
  'new Float64Array(2).toReversed();',
  'new Float64Array(2).with(0, 1);',
  'Object.groupBy([], String);',
  'Uint8Array.fromBase64("");',
  'new Intl.PluralRules();',
  'new Intl.NumberFormat("en", { style: "unit", unit: "meter" });',
];
const SUPPORTED_STATEMENTS = [
  'new TextEncoder();',
  '[2, 1].findLast(Boolean);',
  'new Intl.Collator();',
];

it("rejects in src/ exactly the statements that fail on Hermes, with the project's config", () => {
  const statements = [...UNSUPPORTED_STATEMENTS, ...SUPPORTED_STATEMENTS];
  // spawnSync does not throw on ESLint's non-zero exit status.
  const { stdout } = spawnSync(
    resolvePath('node_modules/.bin/eslint'),
    ['--format=json', '--stdin', '--stdin-filename=src/utils/example.ts'],
    { cwd: resolvePath(), encoding: 'utf8', input: statements.join('\n') },
  );
  const [{ messages }]: { messages: { line: number; message: string }[] }[] = JSON.parse(stdout);
  const rejectedStatements = messages
    .filter(({ message }) => message.includes('Hermes'))
    .map(({ line }) => statements[line - 1]);
  expect(rejectedStatements).toEqual(UNSUPPORTED_STATEMENTS);
});
