import { DeviceEventEmitter, Platform } from 'react-native';

// A fake of ble-plx's native module, under the library's real JavaScript. It follows BleModule.java
// and MultiplatformBleAdapter's BleModule.swift, including where the two differ.

export const DEVICE_ID = 'AA:BB:CC:DD:EE:FF';
export const SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';
export const CHARACTERISTIC_UUID = '0000ffe1-0000-1000-8000-00805f9b34fb';

const OPERATION_CANCELLED = 2;
const OPERATION_TIMED_OUT = 3;
const DEVICE_DISCONNECTED = 201;
const DEVICE_NOT_CONNECTED = 205;
const SERVICES_NOT_DISCOVERED = 303;
const STEP_MS = 100;

export const BleModule = {};

export function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

/** Resets `BleModule`, and returns the controls of its radio. */
export function installFakeRadio() {
  const device = { id: DEVICE_ID };
  const isAndroid = Platform.OS === 'android';
  const monitors = new Map();
  let failPendingStep;
  let isDiscovered = false;

  const radio = {
    state: 'PoweredOn',
    isInRange: true,
    answersDiscovery: true,
    isConnected: false,
    isScanning: false,
    writes: [],
    setState(state) {
      radio.state = state;
      DeviceEventEmitter.emit('StateChangeEvent', state);
    },
    advertise: (fields) => DeviceEventEmitter.emit('ScanEvent', [null, { ...device, ...fields }]),
    failScan: (code) => DeviceEventEmitter.emit('ScanEvent', [createNativeError(code).message]),
    notify(value) {
      for (const id of monitors.keys()) DeviceEventEmitter.emit('ReadEvent', [null, { value }, id]);
    },
    failMonitors(errorCode) {
      for (const id of [...monitors.keys()]) endMonitor(id, errorCode);
    },
    dropLink() {
      radio.isConnected = false;
      isDiscovered = false;
      failPendingStep?.(DEVICE_DISCONNECTED);
      radio.failMonitors(DEVICE_DISCONNECTED);
      DeviceEventEmitter.emit('DisconnectionEvent', [null, device]);
    },
    countListeners: () =>
      ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent']
        .map((name) => DeviceEventEmitter.listenerCount(name))
        .reduce((total, count) => total + count),
  };

  function endMonitor(id, errorCode) {
    const monitor = monitors.get(id);
    const error = createNativeError(errorCode);
    monitors.delete(id);
    if (isAndroid) return monitor?.reject(error);
    if (errorCode !== OPERATION_CANCELLED) {
      DeviceEventEmitter.emit('ReadEvent', [error.message, null, id]);
    }
    monitor?.resolve();
  }

  function runStep(isAnswered) {
    return new Promise((resolve, reject) => {
      if (isAnswered) setTimeout(resolve, STEP_MS);
      failPendingStep = (errorCode) => reject(createNativeError(errorCode));
    });
  }

  function assertDiscovered() {
    if (!radio.isConnected) throw createNativeError(DEVICE_NOT_CONNECTED);
    if (!isDiscovered) throw createNativeError(SERVICES_NOT_DISCOVERED);
  }

  Object.assign(BleModule, {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient: jest.fn(),
    async destroyClient() {},
    state: async () => radio.state,
    startDeviceScan: jest.fn(() => void (radio.isScanning = true)),
    stopDeviceScan: () => void (radio.isScanning = false),
    isDeviceConnected: async () => radio.isConnected,
    async connectToDevice(_deviceId, options) {
      const step = runStep(radio.isInRange);
      // Android's timeout disposes the attempt, which reports a cancellation first.
      const timeoutCode = isAndroid ? OPERATION_CANCELLED : OPERATION_TIMED_OUT;
      if (options?.timeout) setTimeout(failPendingStep, options.timeout, timeoutCode);
      await step.catch((error) => {
        if (isAndroid) DeviceEventEmitter.emit('DisconnectionEvent', [null, device]);
        throw error;
      });
      radio.isConnected = true;
      return device;
    },
    async cancelDeviceConnection() {
      if (!radio.isConnected) {
        failPendingStep?.(OPERATION_CANCELLED);
        throw createNativeError(isAndroid ? DEVICE_NOT_CONNECTED : OPERATION_CANCELLED);
      }
      await Promise.resolve();
      radio.dropLink();
      return device;
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      await runStep(radio.answersDiscovery);
      isDiscovered = true;
      return device;
    },
    async servicesForDevice() {
      assertDiscovered();
      return [{ uuid: SERVICE_UUID }];
    },
    async characteristicsForDevice() {
      assertDiscovered();
      return [
        {
          uuid: CHARACTERISTIC_UUID,
          serviceUUID: SERVICE_UUID,
          isWritableWithResponse: true,
          isWritableWithoutResponse: false,
          isNotifiable: false,
          isIndicatable: true,
        },
      ];
    },
    requestConnectionPriorityForDevice: jest.fn(async () => device),
    async monitorCharacteristicForDevice(_deviceId, _serviceUuid, _uuid, transactionId) {
      assertDiscovered();
      return new Promise((resolve, reject) => monitors.set(transactionId, { resolve, reject }));
    },
    cancelTransaction: (transactionId) => endMonitor(transactionId, OPERATION_CANCELLED),
    async writeCharacteristicForDevice(_deviceId, _serviceUuid, uuid, value, withResponse) {
      assertDiscovered();
      radio.writes.push({ value, withResponse });
      return { uuid };
    },
  });
  return radio;
}
