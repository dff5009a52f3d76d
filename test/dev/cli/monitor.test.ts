import { once } from 'node:events';
import { createServer } from 'node:net';

import { runCommand } from './run-command';

const RESPONSES = { ATZ: 'ELM327 v1.5', '010C': '410C3018', '010D': '410D3C', '0111': '41114D' };

/** Starts an emulator that shares no code with the simulator, and says OK to every AT command. */
async function startEmulator() {
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    socket.on('data', (data) => {
      const command = String(data).trim();
      const response = RESPONSES[command] ?? (command.startsWith('AT') ? 'OK' : '?');
      setTimeout(() => socket.write(`${response}\r\r>`), 5);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { server, port: String(server.address().port) };
}

function runMonitor(...options) {
  return runCommand('monitor', '--rpm-per-kmh', '135,79.2,51.3', '--idle-rpm', '800', ...options);
}

test('an emulator that knows only plain requests gives the gear', async () => {
  const { server, port } = await startEmulator();
  const { exitCode, records } = await runMonitor('--port', port, '--duration-s', '4');
  server.close();

  expect(exitCode).toBe(0);
  expect(records).toContainEqual(expect.objectContaining({ gear: 3, rpm: 3078, speedKmh: 60 }));
});

test('a port that refuses the connection gives failed, and exit code 0', async () => {
  const { server, port } = await startEmulator();
  server.close();
  const { exitCode, records } = await runMonitor('--port', port, '--duration-s', '1');

  expect(exitCode).toBe(0);
  expect(records.map(({ connection }) => connection)).toEqual(['connecting', 'failed']);
});

test('a missing option fails with one line that names it', async () => {
  expect(await runMonitor('--duration-s', '1')).toEqual({
    exitCode: 1,
    records: [],
    stderr: "error: required option '--port <port>' not specified\n",
  });
});
