/** Exports the Android and iOS release bundles, and checks their content and size. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './lib/server-commands';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
const PRODUCTION_SOURCE = '/lib/services/device/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e|bench|scripts)\//;

function checkBundle(platform: string): void {
  const directory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bytecode file`);
  const bytecodePath = path.join(directory, fileName);

  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(sources.includes(PRODUCTION_SOURCE), `The ${platform} bundle lacks ${PRODUCTION_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development files`);

  const byteCount = statSync(bytecodePath).size;
  assert(
    byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${byteCount} bytes of bytecode, ${sources.length} modules, none from dev/`,
  );
}

execSync('expo export --platform android --platform ios --source-maps', {
  cwd: PROJECT_DIRECTORY,
  stdio: 'inherit',
  // The address is only compiled in; nothing requests it.
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});
PLATFORMS.forEach(checkBundle);
