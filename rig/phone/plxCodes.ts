// The constants and errors of react-native-ble-plx 3.5.1.
import type { AdapterState } from './phone';

export const State = {
  Unknown: 'Unknown',
  Resetting: 'Resetting',
  Unsupported: 'Unsupported',
  Unauthorized: 'Unauthorized',
  PoweredOff: 'PoweredOff',
  PoweredOn: 'PoweredOn',
};

export const ScanMode = { LowLatency: 2 };

export const ConnectionPriority = { High: 1 };

export const BleATTErrorCode = {
  WriteNotPermitted: 3,
  InsufficientAuthentication: 5,
  RequestNotSupported: 6,
  InsufficientEncryption: 15,
};

export const BleAndroidErrorCode = { Busy: 132, AuthFail: 137 };

export const BleErrorCode = {
  UnknownError: 0,
  OperationCancelled: 2,
  OperationTimedOut: 3,
  InvalidIdentifiers: 5,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export type ErrorName = keyof typeof BleErrorCode;

export const GATT_ERROR = 133;

/** The library sorts a GATT status into the standard's codes and Android's own. */
export const bleError = (name: ErrorName, status = 0) =>
  Object.assign(new Error(name), {
    errorCode: BleErrorCode[name],
    attErrorCode: status > 0 && status < 0x80 ? status : null,
    androidErrorCode: status >= 0x80 ? status : null,
  });

export const ERROR_IN_STATE: Partial<Record<AdapterState, ErrorName>> = {
  Unknown: 'BluetoothInUnknownState',
  Resetting: 'BluetoothResetting',
  Unsupported: 'BluetoothUnsupported',
  Unauthorized: 'BluetoothUnauthorized',
  PoweredOff: 'BluetoothPoweredOff',
};
