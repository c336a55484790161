import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Addresses } from './addresses';

export type Environment = Record<string, string | undefined>;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Limits that a test run from one address would exceed, and a timeout that a test can wait for. */
export const TEST_SETTINGS: Environment = {
  SIGN_IN_SENDS_PER_IP: '10000/hour',
  SIGN_IN_TRIES_PER_IP: '10000/hour',
  DISCOGS_REQUESTS_PER_MINUTE: '3000',
  FAKE_DISCOGS_REQUESTS_PER_MINUTE: '6000',
  DISCOGS_TIMEOUT_SECONDS: '5',
};

let pythonPath: string | undefined;

function getPythonPath(): string {
  if (pythonPath === undefined) {
    const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    });
    if (poetry.status !== 0) {
      throw new Error('Poetry found no environment. Run `poetry -C server install` first.');
    }
    pythonPath = path.resolve(SERVER_DIRECTORY, poetry.stdout.trim());
  }
  return pythonPath;
}

export function buildServerEnvironment(addresses: Addresses): Environment {
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DEV_HOST: addresses.host,
    DEV_PORT_OFFSET: String(addresses.portOffset),
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the standard output of Python. On failure, throws its standard error. */
export function runPython(pythonArguments: string[], environment: Environment = {}): string {
  const python = spawnSync(getPythonPath(), pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
  if (python.status !== 0) {
    throw new Error(python.error?.message ?? python.stderr.trim());
  }
  return python.stdout.trim();
}

export function prepareDatabase(environment: Environment, options: { reset: boolean }): void {
  runPython(['manage.py', 'prepare_database', ...(options.reset ? ['--reset'] : [])], environment);
}

export function buildPythonCommand(name: string, moduleCommand: string, environment: Environment) {
  return {
    name,
    command: `"${getPythonPath()}" -m ${moduleCommand}`,
    cwd: SERVER_DIRECTORY,
    env: environment,
  };
}

/** The API, the Celery worker and scheduler, and the fakes, as commands for concurrently. */
export function buildServerCommands(
  addresses: Addresses,
  environment: Environment,
  options: { reload: boolean },
) {
  mkdirSync(path.join(SERVER_DIRECTORY, 'var'), { recursive: true });
  const api = [
    `uvicorn config.asgi:application --host ${addresses.bindHost} --port ${addresses.apiPort}`,
    '--lifespan off --log-level warning --timeout-keep-alive 75 --ws-per-message-deflate false',
    options.reload ? '--reload --reload-dir config --reload-dir ringwear' : '',
  ].join(' ');
  const celery = 'celery --app config.celery --quiet';
  const moduleCommands = {
    api,
    worker: `${celery} worker --pool threads --concurrency 4 --without-mingle --without-gossip`,
    scheduler: `${celery} beat --schedule var/schedule-${addresses.apiPort}`,
    fakes: 'dev.serve_fakes',
  };
  return Object.entries(moduleCommands).map(([name, moduleCommand]) =>
    buildPythonCommand(name, moduleCommand, environment),
  );
}
