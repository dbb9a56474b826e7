import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns stdout. Throws an error that contains the output when the exit status is not 0. */
export function runCommand(
  command: string,
  args: string[],
  environment: Record<string, string | undefined> = {},
): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert(
    status === 0,
    `${command} exited with status ${status}\n${stdout}${stderr}`,
  );
  return stdout;
}
