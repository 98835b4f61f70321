import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../src');
const WRITE_PATTERN = /(?:INSERT INTO|UPDATE|DELETE FROM) ([a-z_]+)/g;
const IMPORT_PATTERN = /from '(\.[^']+)'/g;

/** Returns `<domain>/<feature>` for a path below `src`, or undefined outside a feature. */
function getFeatureName(filePath) {
  return /^[^/]+\/[^/]+(?=\/)/.exec(filePath)?.[0];
}

/** Returns `{featureName, filePath, value}` for each match of `pattern` in a feature's source. */
function listMatches(pattern) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => filePath.endsWith('.js') && getFeatureName(filePath))
    .flatMap((filePath) =>
      Array.from(
        readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').matchAll(pattern),
        ([, value]) => ({ featureName: getFeatureName(filePath), filePath, value }),
      ),
    );
}

it('writes each table from one feature', () => {
  const writes = listMatches(WRITE_PATTERN);
  const writerByTable = new Map(writes.map((write) => [write.value, write.featureName]));

  const conflictingWrites = writes
    .filter((write) => writerByTable.get(write.value) !== write.featureName)
    .map((write) => `${write.value}: ${write.filePath} and ${writerByTable.get(write.value)}`);

  expect(conflictingWrites).toEqual([]);
});

it('has no two features that import each other', () => {
  const dependencies = listMatches(IMPORT_PATTERN)
    .map(({ featureName, filePath, value }) => [
      featureName,
      getFeatureName(path.posix.join(filePath, '..', value)),
    ])
    .filter(([importer, imported]) => importer !== imported);
  const dependencyNames = new Set(dependencies.map((dependency) => dependency.join(' → ')));

  const mutualDependencies = dependencies.filter(([importer, imported]) =>
    dependencyNames.has(`${imported} → ${importer}`),
  );

  expect(new Set(mutualDependencies.map(String))).toEqual(new Set());
});
