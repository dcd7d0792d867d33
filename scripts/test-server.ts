import { readFileSync } from 'node:fs';

import { buildApiFiles, normalizeLineEndings } from './lib/api-files';
import { exitWithMessage, runServerProgram } from './lib/server-commands';

async function checkApiFiles(): Promise<void> {
  for (const { filePath, content } of await buildApiFiles()) {
    if (normalizeLineEndings(readFileSync(filePath, 'utf8')) !== content) {
      exitWithMessage(`${filePath} is stale: run \`npm run generate:api\`.`);
    }
  }
  console.log('The OpenAPI document and the API types are current.');
}

async function testServer(): Promise<void> {
  runServerProgram('ruff', ['check']);
  runServerProgram('ruff', ['format', '--check']);
  runServerProgram('mypy', []);
  await checkApiFiles();
  // tests/test_migrations.py compares the models with the migrations.
  runServerProgram('pytest', ['--quiet']);
}

void testServer();
