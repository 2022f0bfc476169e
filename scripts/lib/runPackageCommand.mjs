import { execFileSync } from 'node:child_process';

/** Runs an installed package's executable without network access and returns its stdout. */
export function runPackageCommand(commandArguments, workingDirectory = process.cwd()) {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
