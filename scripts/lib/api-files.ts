import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { PROJECT_DIRECTORY, SERVER_DIRECTORY, runServerProgram } from './server-commands';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(PROJECT_DIRECTORY, 'lib/catalog/api-schema.generated.ts');
const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.';

export type GeneratedFile = { filePath: string; content: string };

export function normalizeLineEndings(text: string): string {
  return text.replaceAll('\r\n', '\n');
}

/** Returns the OpenAPI document of the server's current source, and the app's types for it. */
export async function buildApiFiles(): Promise<GeneratedFile[]> {
  const openapiDocument = normalizeLineEndings(runServerProgram('dinavani', ['openapi'], 'pipe'));
  const declarations = astToString(await openapiTS(openapiDocument));
  const types = await format(`${TYPES_HEADER}\n\n${declarations}`, {
    ...(await resolveConfig(TYPES_PATH)),
    filepath: TYPES_PATH,
  });
  return [
    { filePath: OPENAPI_PATH, content: openapiDocument },
    { filePath: TYPES_PATH, content: types },
  ];
}
