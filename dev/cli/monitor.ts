import { setTimeout } from 'node:timers/promises';

import { Command } from 'commander';

import { createAdapterConnection } from '../../src/elm327/adapter-connection';
import { createHeadlessConfig, createHeadlessDrive } from './headless-drive';
import { createJsonLinesListener, exitOnClosedPipe } from './json-lines';
import {
  createIdleOption,
  createIntegerParser,
  createNumberParser,
  createRatiosOption,
  type RatioList,
} from './options';
import { createTcpBleCentral, EMULATOR_HOST } from './tcp-ble-central';

interface MonitorArguments {
  port: number;
  durationS: number;
  rpmPerKmh: RatioList;
  idleRpm: number;
}

async function runMonitor({
  port,
  durationS,
  rpmPerKmh,
  idleRpm,
}: MonitorArguments): Promise<void> {
  const startMs = performance.now();
  const drive = createHeadlessDrive(
    createHeadlessConfig(rpmPerKmh, idleRpm),
    () => performance.now() - startMs,
    createJsonLinesListener(console.log),
  );
  const connection = createAdapterConnection({
    bleCentral: createTcpBleCentral(port),
    onStatus: drive.setStatus,
    onSample: (sample) => drive.addSample({ ...sample, t: sample.t - startMs }),
  });

  connection.connect(`${EMULATOR_HOST}:${port}`);
  await setTimeout(durationS * 1000);
  drive.stop();
  connection.disconnect();
}

process.stdout.on('error', exitOnClosedPipe);

void new Command('monitor')
  .description(`Poll an ELM327 emulator on ${EMULATOR_HOST}, and print what Drive displays.`)
  .requiredOption('--port <port>', "the emulator's TCP port", createIntegerParser(1, 65_535))
  .requiredOption('--duration-s <seconds>', 'time until exit', createNumberParser(0.1, 86_400))
  .addOption(createRatiosOption().makeOptionMandatory())
  .addOption(createIdleOption().makeOptionMandatory())
  .action(runMonitor)
  .parseAsync();
