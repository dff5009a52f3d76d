import { execFile } from 'node:child_process';

/** Runs a command of `dev/cli`, and parses its standard output as JSON Lines. */
export async function runCommand(name, ...commandArguments) {
  const nodeArguments = ['--import', 'tsx', `dev/cli/${name}.ts`, ...commandArguments];
  const [error, stdout, stderr] = await new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, (...outcome) => resolve(outcome));
  });
  const records = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { exitCode: error?.code ?? 0, records, stderr };
}
