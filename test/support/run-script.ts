import { spawnSync } from 'node:child_process';

/** Runs a TypeScript entry point to its end, with only the variables in `environment`. */
export function runScript(scriptPath, environment = {}) {
  return spawnSync(process.execPath, ['--import=tsx', scriptPath], {
    env: environment,
    encoding: 'utf8',
  });
}
