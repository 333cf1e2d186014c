import {spawnSync} from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a script of an installed package and returns its standard output. */
export function runNodeScript(
  modulePath: string,
  scriptArguments: string[],
  environment: Record<string, string> = {},
): string {
  const {error, status, stdout, stderr} = spawnSync(
    process.execPath,
    [require.resolve(modulePath), ...scriptArguments],
    {
      encoding: 'utf8',
      env: {...process.env, ...OFFLINE_ENVIRONMENT, ...environment},
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  if (error) throw error;
  if (status !== 0) {
    throw new Error(
      `${modulePath} ${scriptArguments.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
