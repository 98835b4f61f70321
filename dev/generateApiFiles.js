import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { API_DIRECTORY, MOBILE_DIRECTORY } from './stack/paths.js';

const OPENAPI_PATH = path.join(API_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(MOBILE_DIRECTORY, 'src/api/schema.d.ts');

async function readGeneratedFiles() {
  return Buffer.concat([await readFile(OPENAPI_PATH), await readFile(TYPES_PATH)]);
}

const previousContent = process.argv.includes('--check') ? await readGeneratedFiles() : null;

await execa('npm', ['run', 'build'], { cwd: API_DIRECTORY });
await execa('npm', ['run', 'openapi'], { cwd: API_DIRECTORY });
await execa(
  'openapi-typescript',
  [OPENAPI_PATH, '--output', TYPES_PATH, '--default-non-nullable=false'],
  { preferLocal: true },
);

if (previousContent && !previousContent.equals(await readGeneratedFiles())) {
  console.error('openapi.json or schema.d.ts was outdated and has been regenerated. Commit both.');
  process.exitCode = 1;
}
