import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {COLORS} from 'theme/colors';
import {
  getLanguageById,
  getLanguageByName,
  getLanguageForFile,
  LANGUAGES,
  PLAIN_TEXT,
} from './languages';

test('the table has at least 145 languages', () => {
  expect(LANGUAGES.length).toBeGreaterThanOrEqual(145);
});

test.each(['id', 'name', 'extensions', 'fileNames', 'interpreters', 'aliases'])(
  'no two languages share a value of %s',
  field => {
    const values = LANGUAGES.flatMap(language => language[field]);

    expect(
      values.filter((value, index) => values.indexOf(value) !== index),
    ).toEqual([]);
  },
);

test('every icon and colour exists', () => {
  const invalidLanguages = [...LANGUAGES, PLAIN_TEXT].filter(
    ({icon, color}) => !glyphs[icon] || !COLORS.light.syntax[color],
  );

  expect(invalidLanguages).toEqual([]);
});

test.each([
  ['src/a.ts', 'typescript'],
  ['A.JS', 'javascript'],
  ['types.pyi', 'python'],
  ['View.m', 'objective-c'],
  ['setup.cfg', 'ini'],
  ['docker/Dockerfile', 'dockerfile'],
  ['Dockerfile.dev', 'dockerfile'],
  ['Makefile', 'makefile'],
  ['CMakeLists.txt', 'cmake'],
  ['.env', 'dotenv'],
  ['.env.local', 'dotenv'],
  ['.gitignore', 'ignore'],
  ['.zshrc', 'shell'],
  ['package.json', 'json'],
  ['tsconfig.json', 'jsonc'],
  ['tsconfig.build.json', 'jsonc'],
  ['notes.unknown', 'plaintext'],
  ['a.js/LICENSE', 'plaintext'],
  ['constructor', 'plaintext'],
])('getLanguageForFile maps %s to %s', (path, expectedId) => {
  expect(getLanguageForFile(path).id).toBe(expectedId);
});

test.each([
  ['#!/bin/sh', 'shell'],
  ['#! /bin/bash -e\r', 'shell'],
  ['\uFEFF#!/usr/bin/env node', 'javascript'],
  ['#!/usr/bin/env -S DEBUG=1 python3.12 -u', 'python'],
  ['#!/usr/bin/unknown', 'plaintext'],
  ['# python', 'plaintext'],
])(
  'getLanguageForFile maps the first line %j to %s',
  (firstLine, expectedId) => {
    expect(getLanguageForFile('script', firstLine).id).toBe(expectedId);
  },
);

test('getLanguageForFile prefers the extension to the shebang', () => {
  expect(getLanguageForFile('a.ts', '#!/usr/bin/env node').id).toBe(
    'typescript',
  );
});

test.each([
  ['ts', 'typescript'],
  ['Python title="a.py"', 'python'],
  ['c++', 'cpp'],
  ['C#', 'csharp'],
  ['{.bash}', 'shell'],
  ['', 'plaintext'],
  ['mermaid', 'plaintext'],
])('getLanguageByName maps %j to %s', (fenceInfo, expectedId) => {
  expect(getLanguageByName(fenceInfo).id).toBe(expectedId);
});

test('getLanguageById returns plain text for an unknown id', () => {
  expect(getLanguageById('unknown')).toBe(PLAIN_TEXT);
});
