// A fake of react-native-ble-plx's native module, backed by the simulated radio.
// The library reads NativeModules.BlePlx when it loads, so import this file before it.
import { DeviceEventEmitter, NativeModules } from "react-native";

const CANCELLED_CODE = 2;
const NOT_CONNECTED_CODE = 205;
const NATIVE_ERROR_CODES = {
  outOfRange: 3,
  permissionDenied: 101,
  bluetoothOff: 102,
  linkDropped: 201,
  writeRejected: 401,
  operationFailed: 402,
  unsupportedDevice: 404,
};
const NATIVE_STATES = {
  on: "PoweredOn",
  off: "PoweredOff",
  unauthorized: "Unauthorized",
};

NativeModules.BlePlx = {
  ScanEvent: "ScanEvent",
  ReadEvent: "ReadEvent",
  StateChangeEvent: "StateChangeEvent",
  DisconnectionEvent: "DisconnectionEvent",
  addListener() {},
  removeListeners() {},
  createClient: jest.fn(),
  async destroyClient() {},
};

/** The native module reports an error as JSON in the message. */
export function createNativeError(fields) {
  return new Error(JSON.stringify(fields));
}

function convertError(simulatorError) {
  return createNativeError({
    errorCode: NATIVE_ERROR_CODES[simulatorError.code] ?? CANCELLED_CODE,
  });
}

function throwNativeError(simulatorError) {
  throw convertError(simulatorError);
}

function encodeBytes(bytes) {
  return bytes && Buffer.from(bytes).toString("base64");
}

function emitAdvertisement({
  bluetoothId,
  manufacturerData,
  serviceData,
  ...fields
}) {
  const device = {
    ...fields,
    id: bluetoothId,
    manufacturerData: encodeBytes(manufacturerData),
    serviceData: Object.fromEntries(
      Object.entries(serviceData).map(([uuid, bytes]) => [
        uuid,
        encodeBytes(bytes),
      ]),
    ),
  };
  DeviceEventEmitter.emit("ScanEvent", [null, device]);
}

function createAdapterMethods(simulatedRadio) {
  let nativeState;
  let stopScan;
  simulatedRadio.onStateChange((state) => {
    nativeState = NATIVE_STATES[state];
    DeviceEventEmitter.emit("StateChangeEvent", nativeState);
  });
  return {
    state: async () => nativeState,
    async startDeviceScan() {
      stopScan = simulatedRadio.scan(emitAdvertisement, (error) =>
        DeviceEventEmitter.emit("ScanEvent", [
          convertError(error).message,
          null,
        ]),
      );
    },
    stopDeviceScan: async () => stopScan?.(),
  };
}

function createConnectionMethods(simulatedRadio, connectionsById) {
  const attemptsById = new Map();
  function emitDisconnection(id) {
    connectionsById.delete(id);
    DeviceEventEmitter.emit("DisconnectionEvent", [null, { id }]);
  }
  return {
    isDeviceConnected: async (id) => connectionsById.has(id),
    async connectToDevice(id) {
      attemptsById.set(id, new AbortController());
      try {
        const connection = await simulatedRadio.connect(
          id,
          attemptsById.get(id).signal,
        );
        connection.onDrop(() => emitDisconnection(id));
        connectionsById.set(id, connection);
        return { id };
      } catch (error) {
        emitDisconnection(id);
        throw convertError(error);
      }
    },
    async cancelDeviceConnection(id) {
      attemptsById.get(id)?.abort();
      await getConnection(connectionsById, id).close();
      emitDisconnection(id);
      return { id };
    },
  };
}

function getConnection(connectionsById, id) {
  if (!connectionsById.has(id))
    throw createNativeError({ errorCode: NOT_CONNECTED_CODE });
  return connectionsById.get(id);
}

function createDiscoveryMethods(connectionsById) {
  const listAddresses = (id) =>
    getConnection(connectionsById, id).characteristics.map(
      ({ address }) => address,
    );
  return {
    discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
    async servicesForDevice(id) {
      const serviceUuids = new Set(
        listAddresses(id).map(({ serviceUuid }) => serviceUuid),
      );
      return [...serviceUuids].map((uuid) => ({ uuid }));
    },
    characteristicsForDevice: async (id, serviceUUID) =>
      listAddresses(id)
        .filter(({ serviceUuid }) => serviceUuid === serviceUUID)
        .map(({ characteristicUuid }) => ({
          serviceUUID,
          uuid: characteristicUuid,
        })),
  };
}

function createCharacteristicMethods(connectionsById) {
  const cancelCallbacksById = new Map();
  return {
    async readCharacteristicForDevice(id, serviceUuid, characteristicUuid) {
      const bytes = await getConnection(connectionsById, id)
        .read({ serviceUuid, characteristicUuid })
        .catch(throwNativeError);
      return { value: encodeBytes(bytes) };
    },
    async writeCharacteristicForDevice(
      id,
      serviceUuid,
      characteristicUuid,
      value,
      withResponse,
    ) {
      const bytes = new Uint8Array(Buffer.from(value, "base64"));
      const mode = withResponse ? "withResponse" : "withoutResponse";
      await getConnection(connectionsById, id)
        .write({ serviceUuid, characteristicUuid }, bytes, mode)
        .catch(throwNativeError);
      return { value };
    },
    monitorCharacteristicForDevice: (
      id,
      serviceUuid,
      characteristicUuid,
      transactionId,
    ) =>
      new Promise((_resolve, reject) => {
        const unsubscribe = getConnection(connectionsById, id).monitor(
          { serviceUuid, characteristicUuid },
          (bytes) =>
            DeviceEventEmitter.emit("ReadEvent", [
              null,
              { value: encodeBytes(bytes) },
              transactionId,
            ]),
          (error) => reject(convertError(error)),
        );
        cancelCallbacksById.set(transactionId, () => {
          unsubscribe();
          reject(createNativeError({ errorCode: CANCELLED_CODE }));
        });
      }),
    cancelTransaction: async (transactionId) =>
      cancelCallbacksById.get(transactionId)?.(),
  };
}

/** Returns the native module. Each method is a jest.fn, so that a test can inject a failure. */
export function attachFakeBlePlxModule(simulatedRadio) {
  const connectionsById = new Map();
  const methods = {
    ...createAdapterMethods(simulatedRadio),
    ...createConnectionMethods(simulatedRadio, connectionsById),
    ...createDiscoveryMethods(connectionsById),
    ...createCharacteristicMethods(connectionsById),
  };
  for (const [name, method] of Object.entries(methods))
    NativeModules.BlePlx[name] = jest.fn(method);
  return NativeModules.BlePlx;
}
