import path from 'node:path';

import concurrently from 'concurrently';

import {
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  findServerProgram,
  getServerEnvironment,
  runServerProgram,
} from '@/scripts/lib/server-commands';

const API_PORT = 8000;
const REAL_STREAMS_FLAG = '--real-streams';

const commandArguments = process.argv.slice(2);

runServerProgram('dinavani', ['migrate', '--create-database']);
runServerProgram('dinavani', ['seed']);

const { result } = concurrently(
  [
    {
      name: 'api',
      // Listens on every interface, so that a phone on the same network can connect.
      command: `"${findServerProgram('dinavani')}" serve --host 0.0.0.0 --port ${API_PORT}`,
      cwd: SERVER_DIRECTORY,
      env: getServerEnvironment(),
    },
    { name: 'streams', command: 'tsx dev/streams/serve.ts', cwd: PROJECT_DIRECTORY },
    {
      name: 'expo',
      // concurrently replaces {@} with `additionalArguments`, quoted for the shell.
      command: 'expo start --dev-client {@}',
      cwd: path.join(PROJECT_DIRECTORY, 'dev'),
      env: commandArguments.includes(REAL_STREAMS_FLAG) ? { EXPO_PUBLIC_REAL_STREAMS: '1' } : {},
      // Expo shows its QR code and reads keys only when it inherits the terminal.
      raw: true,
    },
  ],
  {
    additionalArguments: commandArguments.filter((argument) => argument !== REAL_STREAMS_FLAG),
    // Expo reads Ctrl-C as a key and exits alone, so the first exit has to stop the others.
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  },
);

// concurrently has already printed the failed command and its exit code.
result.catch(() => {
  process.exitCode = 1;
});
