import { Command, Option } from 'commander';

import { createRatioLearner } from '../../src/domain/learning/just-drive/ratio-learner';
import { MAX_GEAR_COUNT } from '../../src/domain/vehicle/vehicle';
import { PROFILE_NAMES, type ProfileName } from '../adapter/adapter-profiles';
import { loadRecordedDrive } from '../vehicle/recorded-drive-csv';
import { createHeadlessConfig } from './headless-drive';
import { createJsonLinesListener, exitOnClosedPipe } from './json-lines';
import {
  createIdleOption,
  createIntegerParser,
  createRatiosOption,
  type RatioList,
} from './options';
import { replayDrive } from './replay-drive';

interface ReplayArguments {
  rpmPerKmh?: RatioList;
  idleRpm?: number;
  gearCount?: number;
  adapter: ProfileName;
}

async function runReplay(path: string, options: ReplayArguments): Promise<void> {
  const { rpmPerKmh, idleRpm, gearCount, adapter } = options;
  if (!gearCount && !rpmPerKmh) throw new Error('missing option --rpm-per-kmh (or --gear-count)');
  if (!gearCount && !idleRpm) throw new Error('missing option --idle-rpm');
  const learner = gearCount ? createRatioLearner(Array<null>(gearCount).fill(null)) : null;

  const lines: string[] = [];
  await replayDrive(loadRecordedDrive(path), {
    ...createJsonLinesListener((line) => lines.push(line)),
    config: createHeadlessConfig(rpmPerKmh ?? [], idleRpm ?? null),
    adapter: { profileName: adapter },
    onSample: (sample) => learner?.addSample(sample),
  });

  if (learner) {
    const ratios = learner.getResult().rpmPerKmh.map((ratio) => ratio && Number(ratio.toFixed(2)));
    lines.push(JSON.stringify({ type: 'ratios', rpmPerKmh: ratios }));
  }
  console.log(lines.join('\n'));
}

process.stdout.on('error', exitOnClosedPipe);

const program = new Command('replay')
  .description('Serve a recorded drive from the simulated adapter, and print what Drive displays.')
  .argument('<file>', 'CSV with columns time_ms, rpm, speed_kmh and optionally throttle_pct')
  .addOption(createRatiosOption())
  .addOption(createIdleOption())
  .addOption(
    new Option('--gear-count <count>', 'learn this many ratios from the drive, and print them last')
      .argParser(createIntegerParser(1, MAX_GEAR_COUNT))
      .conflicts('rpmPerKmh'),
  )
  .addOption(
    new Option('--adapter <profile>', 'simulated adapter')
      .choices(PROFILE_NAMES)
      .default('typical-can'),
  )
  .action(runReplay);

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
