/** Checks the release's API address, then generates the android/ and ios/ projects. */
import { execSync } from 'node:child_process';

import { parseApiUrl } from '@/lib/catalog/api-url';

import { PROJECT_DIRECTORY } from './lib/server-commands';

console.log(`The release will use the API at ${parseApiUrl(process.env.EXPO_PUBLIC_API_URL)}`);
execSync('expo prebuild --clean', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
