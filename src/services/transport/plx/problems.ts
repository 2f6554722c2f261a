import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleErrorCode,
  State,
  type BleError,
} from 'react-native-ble-plx';
import type { ConnectProblem, RadioProblem, ScanProblem } from '../types';

export const PROBLEM_IN_STATE: Partial<Record<State, RadioProblem>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unsupported]: 'unsupported',
  // Only iOS reports this state, and it never prompts twice.
  [State.Unauthorized]: 'deniedForGood',
};

const RADIO: Partial<Record<BleErrorCode, RadioProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const SCAN: Partial<Record<BleErrorCode, ScanProblem>> = {
  ...RADIO,
  [BleErrorCode.ScanStartFailed]: 'scanningTooOften',
};

const CONNECT: Partial<Record<BleErrorCode, ConnectProblem>> = {
  ...RADIO,
  [BleErrorCode.DeviceConnectionFailed]: 'refused',
  [BleErrorCode.DeviceNotFound]: 'forgotten',
  [BleErrorCode.InvalidIdentifiers]: 'forgotten',
};

const NOT_PAIRED = [BleATTErrorCode.InsufficientAuthentication, BleATTErrorCode.InsufficientEncryption];
const REJECTED = [BleATTErrorCode.WriteNotPermitted, BleATTErrorCode.RequestNotSupported];

const detailsOf = (error: unknown) => (error ?? {}) as Partial<BleError>;
const codeOf = (error: unknown) => detailsOf(error).errorCode ?? BleErrorCode.UnknownError;
const hasAttCode = (error: unknown, codes: BleATTErrorCode[]) =>
  codes.some((code) => code === detailsOf(error).attErrorCode);

export const scanProblemOf = (error: unknown): ScanProblem => SCAN[codeOf(error)] ?? 'scanFailed';

export function connectProblemOf(error: unknown): ConnectProblem {
  if (hasAttCode(error, NOT_PAIRED) || detailsOf(error).androidErrorCode === BleAndroidErrorCode.AuthFail)
    return 'notPaired';
  // The rest, Android's GATT 133 among them, is what a module that is off or far away gives.
  return CONNECT[codeOf(error)] ?? 'notInRange';
}

export const isRejectedWrite = (error: unknown) => hasAttCode(error, REJECTED);
