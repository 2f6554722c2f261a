import { BleErrorCode, State } from 'react-native-ble-plx';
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
  // Android reports its own timeout as a cancellation.
  [BleErrorCode.OperationCancelled]: 'notInRange',
  [BleErrorCode.OperationTimedOut]: 'notInRange',
  [BleErrorCode.DeviceNotFound]: 'forgotten',
  [BleErrorCode.InvalidIdentifiers]: 'forgotten',
};

const codeOf = (error: unknown) =>
  (error as { errorCode?: BleErrorCode }).errorCode ?? BleErrorCode.UnknownError;

export const scanProblemOf = (error: unknown): ScanProblem => SCAN[codeOf(error)] ?? 'scanFailed';

export const connectProblemOf = (error: unknown): ConnectProblem => CONNECT[codeOf(error)] ?? 'refused';
