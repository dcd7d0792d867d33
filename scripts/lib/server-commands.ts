import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const DEFAULT_DATABASE_URL = 'postgresql:///dinavani';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the environment for server commands, with the development default for DATABASE_URL. */
export function getServerEnvironment(): NodeJS.ProcessEnv {
  return { ...process.env, DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL };
}

/** Returns the path of a program in the server's virtual environment, or exits if it is absent. */
export function findServerProgram(name: string): string {
  const relativePath = process.platform === 'win32' ? `Scripts/${name}.exe` : `bin/${name}`;
  const programPath = path.join(SERVER_DIRECTORY, '.venv', relativePath);
  if (!existsSync(programPath)) {
    exitWithMessage("The server's packages are not installed: run `poetry -C server install`.");
  }
  return programPath;
}

/**
 * Runs a program of the server's virtual environment in server/, and exits if it fails.
 * With `stdout: 'pipe'` it returns the program's output instead of printing it.
 */
export function runServerProgram(
  name: string,
  programArguments: string[],
  stdout: 'inherit' | 'pipe' = 'inherit',
): string {
  const result = spawnSync(findServerProgram(name), programArguments, {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(),
    stdio: ['ignore', stdout, 'inherit'],
    encoding: 'utf8',
  });
  if (result.error) exitWithMessage(`Cannot run ${name}: ${result.error.message}`);
  if (result.status !== 0) process.exit(result.status ?? 1);
  return result.stdout ?? '';
}
