import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { API_DIRECTORY, MOBILE_DIRECTORY } from './stack/paths.js';

const OPENAPI_PATH = path.join(API_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(MOBILE_DIRECTORY, 'src/api/schema.d.ts');
const OTHER_CLIENT_PATH_PATTERN = /^\/(admin|website|health)\b/;

async function readGeneratedFiles() {
  return Buffer.concat([await readFile(OPENAPI_PATH), await readFile(TYPES_PATH)]);
}

function listSchemaReferences(value) {
  return JSON.stringify(value).match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
}

/** Returns `document` with only the app's routes, and the schemas that these refer to. */
function selectAppRoutes({ paths, components, ...document }) {
  const appPaths = Object.entries(paths).filter(
    ([route]) => !OTHER_CLIENT_PATH_PATTERN.test(route),
  );
  const schemaNames = new Set(listSchemaReferences(appPaths));
  // Iterating a Set also visits the members that the loop adds.
  for (const name of schemaNames) {
    listSchemaReferences(components.schemas[name]).forEach((reference) =>
      schemaNames.add(reference),
    );
  }
  const schemas = [...schemaNames].sort().map((name) => [name, components.schemas[name]]);
  return {
    ...document,
    paths: Object.fromEntries(appPaths),
    components: { schemas: Object.fromEntries(schemas) },
  };
}

const previousContent = await readGeneratedFiles();

await execa('npm', ['run', 'openapi'], { cwd: API_DIRECTORY });
const appDocument = selectAppRoutes(JSON.parse(await readFile(OPENAPI_PATH, 'utf8')));
const types = await generateTypes(appDocument, { defaultNonNullable: false });
await writeFile(TYPES_PATH, COMMENT_HEADER + astToString(types));

if (process.argv.includes('--check') && !previousContent.equals(await readGeneratedFiles())) {
  console.error('openapi.json or schema.d.ts was outdated and has been regenerated. Commit both.');
  process.exitCode = 1;
}
