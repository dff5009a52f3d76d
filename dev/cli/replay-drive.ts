import type { DriveConfig } from '../../src/domain/drive/drive-display';
import type { LiveSample } from '../../src/domain/sampling/live-sample';
import { createAdapterConnection } from '../../src/elm327/adapter-connection';
import { createAdapterSettings, type AdapterSettings } from '../adapter/adapter-settings';
import { SIMULATED_ADAPTER_ID } from '../adapter/ble/nearby-devices';
import { createFakeBleCentral } from '../adapter/fake-ble-central';
import type { VehicleModel } from '../vehicle/vehicle-model';
import { createDriveClock } from './drive-clock';
import { createHeadlessDrive, type DriveListener } from './headless-drive';
import { advanceUntil, runInVirtualTime } from './virtual-time';

/** A recorded or simulated drive, on its own clock. */
export interface ReplaySource {
  startMs: number;
  endMs: number;
  vehicleModel: VehicleModel;
}

interface ReplayOptions extends DriveListener {
  config: DriveConfig;
  adapter?: Partial<AdapterSettings>;
  onSample?(sample: LiveSample): void;
}

/**
 * Serves a drive from the simulated adapter to the production code, in virtual time. Every time
 * that a callback receives is on the drive's clock, which starts when the connection is ready.
 */
export function replayDrive(source: ReplaySource, options: ReplayOptions): Promise<void> {
  return runInVirtualTime(async (clock) => {
    const driveClock = createDriveClock(source.startMs);
    const drive = createHeadlessDrive(options.config, driveClock.getTimeMs, options);
    const connection = createAdapterConnection({
      bleCentral: createFakeBleCentral(createAdapterSettings(options.adapter), (timeMs) =>
        source.vehicleModel(driveClock.getTimeMs(timeMs)),
      ),
      onStatus(status) {
        if (status.phase === 'ready') driveClock.start();
        drive.setStatus(status);
        // A gap in a recording can outlast the reconnection deadline; the driver taps Try again.
        if (status.phase === 'failed' && driveClock.isRunning()) {
          connection.connect(SIMULATED_ADAPTER_ID);
        }
      },
      onSample(liveSample) {
        const sample = { ...liveSample, t: driveClock.getTimeMs(liveSample.t) };
        options.onSample?.(sample);
        drive.addSample(sample);
      },
    });

    connection.connect(SIMULATED_ADAPTER_ID);
    await advanceUntil(clock, driveClock.isRunning);
    await clock.tickAsync(source.endMs - source.startMs);
    drive.stop();
    connection.disconnect();
    await clock.tickAsync(0);
  });
}
