import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { ROOT_DIRECTORY } from './expoCommand';

const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/modules/call-ui');

registerDynamicLanguage({ swift });

function listFiles(extension: string): string[] {
  const fileNames = fs.readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const matches = fileNames.filter((name) => name.endsWith(extension) && !name.includes('build/'));
  assert.notEqual(matches.length, 0, `No ${extension} file in ${MODULE_DIRECTORY}.`);
  return matches;
}

function readFiles(extension: string): string {
  return listFiles(extension)
    .map((fileName) => fs.readFileSync(path.join(MODULE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match.slice(1).join('/')))].sort();
}

function findSwiftErrors(source: string): string[] {
  return parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => `line ${node.range().start.line + 1}: ${node.text().slice(0, 80)}`);
}

it('reports invalid Swift', () => {
  assert.notDeepEqual(findSwiftErrors('func run( { let = }'), []);
});

for (const fileName of listFiles('.swift')) {
  it(`parses ${fileName}`, () => {
    const source = fs.readFileSync(path.join(MODULE_DIRECTORY, fileName), 'utf8');
    assert.deepEqual(findSwiftErrors(source), []);
  });
}

it('passes ktlint', () => {
  const result = spawnSync('ktlint', listFiles('.kt'), { cwd: MODULE_DIRECTORY, encoding: 'utf8' });
  assert.equal(result.error, undefined, 'ktlint must be on PATH.');
  assert.equal(result.status, 0, result.stdout + result.stderr);
});

it('defines every Android resource that is referenced', () => {
  const xml = readFiles('.xml');
  const definedResources = [
    ...findMatches(xml, /<(string|color) name="(\w+)"/g),
    ...findMatches(xml, /@\+(id)\/(\w+)/g),
    ...findMatches(listFiles('.xml').join('\n'), /res\/(drawable|layout)\/(\w+)/g),
  ];
  const referencedResources = [
    ...findMatches(readFiles('.kt'), /\bR\.(\w+)\.(\w+)/g),
    ...findMatches(xml, /@(string|color|drawable)\/(\w+)/g),
  ];
  assert.deepEqual(
    referencedResources.filter((resource) => !definedResources.includes(resource)),
    [],
  );
});

it('translates every Android string', () => {
  const [english, spanish, french] = ['values', 'values-es', 'values-fr'].map((directory) =>
    findMatches(readFiles(`${directory}/strings.xml`), /name="(\w+)"/g),
  );
  assert.deepEqual(spanish, english);
  assert.deepEqual(french, english);
});

for (const [platform, extension] of [
  ['iOS', '.swift'],
  ['Android', '.kt'],
] as const) {
  it(`implements the module's TypeScript declaration on ${platform}`, () => {
    const otherPlatformMethods = new RegExp(`/\\*\\* (?!${platform})\\w+ only\\..*\\n.*`, 'g');
    const declaration = readFiles('index.ts').replace(otherPlatformMethods, '');
    assert.deepEqual(
      findMatches(readFiles(extension), /AsyncFunction.*?\("(\w+)"\)/g),
      findMatches(declaration, /^ {2}(\w+)\(.*Promise</gm),
    );
  });
}
