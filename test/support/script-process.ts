import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

/** Runs a TypeScript entry point to its end, with only the variables in `environment`. */
export function runScript(scriptPath, environment = {}) {
  return spawnSync(process.execPath, ['--import=tsx', scriptPath], {
    env: environment,
    encoding: 'utf8',
  });
}

/** Starts a server's entry point on a free port, and resolves once it has printed its URL. */
export async function startServerScript(scriptPath, environment) {
  const child = spawn(process.execPath, ['--import=tsx', scriptPath], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk);
      if (match) resolve(match[0]);
    });
    child.on('exit', (code) =>
      reject(new Error(`Server exited: path=${scriptPath}, code=${code}`)),
    );
  });

  return {
    url,
    /** Sends SIGTERM and resolves to the exit code. */
    stop() {
      child.kill();
      return exitCode;
    },
  };
}
