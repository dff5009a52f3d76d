import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBlePlxCentral } from '../../../src/native/ble/ble-plx-central';
import {
  BleModule,
  CHARACTERISTIC_UUID,
  createNativeError,
  DEVICE_ID,
  installFakeRadio,
  SERVICE_UUID,
} from './fake-ble-module';

jest.mock('react-native-ble-plx/src/BleModule', () => ({
  ...jest.requireActual('react-native-ble-plx/src/BleModule'),
  BleModule: jest.requireActual('./fake-ble-module').BleModule,
}));

let radio;
let central;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  radio = installFakeRadio();
  central = createBlePlxCentral();
});

afterEach(async () => {
  await new BleManager().destroy();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function startConnecting() {
  const controller = new AbortController();
  const onDisconnect = jest.fn();
  const outcome = central
    .connect(DEVICE_ID, { signal: controller.signal, onDisconnect })
    .catch((error) => error);
  return { controller, onDisconnect, outcome };
}

async function openConnection() {
  const { onDisconnect, outcome } = startConnecting();
  await jest.advanceTimersByTimeAsync(1000);
  const connection = await outcome;
  const [characteristic] = connection.characteristics;
  const onData = jest.fn();
  connection.subscribe(characteristic, onData);
  return { connection, characteristic, onData, onDisconnect };
}

describe('availability', () => {
  test('creating the central creates no native client, which would prompt', () => {
    expect(BleModule.createClient).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOn', 'available'],
    ['PoweredOff', 'powered-off'],
    ['Unauthorized', 'permission-denied'],
    ['Unsupported', 'unsupported'],
  ])('state %s gives %s', async (state, expectedAvailability) => {
    radio.state = state;

    expect(await central.requestAvailability()).toBe(expectedAvailability);
  });

  test('a request waits while the permission prompt keeps the state Unknown', async () => {
    radio.state = 'Unknown';
    const availability = central.requestAvailability();
    await jest.advanceTimersByTimeAsync(20_000);
    radio.setState('PoweredOn');

    expect(await availability).toBe('available');
  });

  test('a check gives powered-off after 3 s of state Resetting', async () => {
    radio.state = 'Resetting';
    const availability = central.checkAvailability();
    await jest.advanceTimersByTimeAsync(3000);

    expect(await availability).toBe('powered-off');
  });
});

if (Platform.OS === 'android') {
  describe('without the runtime permissions', () => {
    beforeEach(() => PermissionsAndroid.check.mockResolvedValue(false));

    test.each([
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
    ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      await central.requestAvailability();

      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    test('a check gives permission-denied without a prompt', async () => {
      expect(await central.checkAvailability()).toBe('permission-denied');
      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });
  });
}

describe('scanning', () => {
  test('a scan has no service filter and asks for repeated advertisements', () => {
    central.startScan(jest.fn(), jest.fn());

    expect(BleModule.startDeviceScan).toHaveBeenCalledWith(null, {
      allowDuplicates: true,
      scanMode: 2,
    });
  });

  test.each([
    [{ name: 'Cached', localName: 'OBDII' }, { name: 'OBDII' }],
    [{ name: 'Cached', localName: null }, { name: 'Cached' }],
    [{ rssi: -60 }, { rssiDbm: -60 }],
    [{ rssi: 127 }, { rssiDbm: null }],
    [{ serviceUUIDs: null }, { serviceUuids: [] }],
  ])('device %j is reported as %j', (fields, expectedFields) => {
    const onAdvertisement = jest.fn();
    central.startScan(onAdvertisement, jest.fn());
    radio.advertise(fields);

    expect(onAdvertisement).toHaveBeenCalledWith(expect.objectContaining(expectedFields));
  });

  test.each([
    [601, 'location-off'],
    [102, 'powered-off'],
    [600, 'scan-failed'],
  ])('error %i ends the scan with %s', (errorCode, expectedCode) => {
    const onError = jest.fn();
    central.startScan(jest.fn(), onError);
    radio.failScan(errorCode);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: expectedCode }));
    expect(radio.countListeners()).toBe(0);
  });

  test('stopping a finished scan again leaves a later scan running', () => {
    const stopFirstScan = central.startScan(jest.fn(), jest.fn());
    stopFirstScan();
    central.startScan(jest.fn(), jest.fn());
    stopFirstScan();

    expect(radio.isScanning).toBe(true);
  });
});

describe('connecting', () => {
  test('discovered characteristics are listed, with indicate as notify', async () => {
    const { connection } = await openConnection();

    expect(connection.characteristics).toEqual([
      {
        serviceUuid: SERVICE_UUID,
        uuid: CHARACTERISTIC_UUID,
        canWriteWithResponse: true,
        canWriteWithoutResponse: false,
        canNotify: true,
      },
    ]);
  });

  test('a refused request for high priority leaves the link open', async () => {
    const requestPriority = BleModule.requestConnectionPriorityForDevice;
    requestPriority.mockRejectedValue(createNativeError(4));
    await openConnection();

    expect(requestPriority).toHaveBeenCalledWith(DEVICE_ID, 1, expect.any(String));
    expect(radio.isConnected).toBe(true);
  });

  test('with Bluetooth off, the attempt fails with powered-off', async () => {
    radio.state = 'PoweredOff';

    expect(await startConnecting().outcome).toMatchObject({ code: 'powered-off' });
  });

  test('a device out of range fails after 10 s', async () => {
    radio.isInRange = false;
    const { outcome } = startConnecting();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toMatchObject({ code: 'connection-failed' });
  });

  test('a discovery that never ends fails and closes the link', async () => {
    radio.answersDiscovery = false;
    const { outcome } = startConnecting();
    await jest.advanceTimersByTimeAsync(31_000);

    expect(await outcome).toMatchObject({ name: 'BleError' });
    expect(radio.isConnected).toBe(false);
  });

  test.each([50, 150])('an abort after %i ms cancels the attempt', async (delayMs) => {
    const { controller, outcome } = startConnecting();
    await jest.advanceTimersByTimeAsync(delayMs);
    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(radio.isConnected).toBe(false);
  });
});

describe('an open connection', () => {
  test('a notification arrives as Latin-1', async () => {
    const { onData } = await openConnection();
    radio.notify('/E9LDT4=');

    expect(onData).toHaveBeenCalledWith('\xfcOK\r>');
  });

  test.each([
    ['with-response', true],
    ['without-response', false],
  ])('a write %s is sent as base64', async (mode, withResponse) => {
    const { connection, characteristic } = await openConnection();
    await connection.write(characteristic, 'ATZ\r', mode);

    expect(radio.writes).toEqual([{ value: 'QVRaDQ==', withResponse }]);
  });

  test('a lost link is reported once and leaves no listener', async () => {
    const { onDisconnect } = await openConnection();
    radio.dropLink();
    await jest.advanceTimersByTimeAsync(0);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(radio.countListeners()).toBe(0);
  });

  test('a failed subscription closes the link and counts as its loss', async () => {
    const { onDisconnect } = await openConnection();
    radio.failMonitors(403);
    await jest.advanceTimersByTimeAsync(0);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(radio.isConnected).toBe(false);
  });

  test('disconnect is not reported as a loss and leaves no listener', async () => {
    const { connection, onDisconnect } = await openConnection();
    await connection.disconnect();
    await jest.advanceTimersByTimeAsync(0);

    expect(onDisconnect).not.toHaveBeenCalled();
    expect(radio.countListeners()).toBe(0);
  });

  test('a closed connection cannot write to the next one', async () => {
    const { connection, characteristic } = await openConnection();
    await connection.disconnect();
    await openConnection();

    await expect(connection.write(characteristic, 'ATZ\r', 'with-response')).rejects.toMatchObject({
      code: 'disconnected',
    });
  });

  test('a closed connection cannot close the next one', async () => {
    const { connection } = await openConnection();
    await connection.disconnect();
    await openConnection();
    await connection.disconnect();

    expect(radio.isConnected).toBe(true);
  });
});
