import { serverEnvironment } from './environment';
import { runPython } from '../../dev/scripts/server';

/** Runs a manage.py command against the database under test and returns its output. */
export function runManageCommand(...commandArguments: string[]): string {
  return runPython(['manage.py', ...commandArguments], serverEnvironment);
}
