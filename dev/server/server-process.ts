import { spawn } from 'node:child_process';

interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Runs a server's entry point on a free port, with only the variables in `environment`. */
export async function startServerProcess(
  scriptPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import=tsx', scriptPath], {
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.on('exit', resolve));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk.toString());
      if (match) resolve(match[0]);
    });
    child.on('exit', () => reject(new Error(`Server exited early: scriptPath=${scriptPath}`)));
  });

  return {
    url,
    stop() {
      child.kill();
      return exitCode;
    },
  };
}
