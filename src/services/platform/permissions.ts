import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { PermissionCheck } from '../transport/plx/plxAdapter';

const ANDROID_12 = 31;

/** Before Android 12 a scan counts as finding the phone's location. */
export const scanNeedsLocation = () => Platform.OS === 'android' && Platform.Version < ANDROID_12;

const needed = (): Permission[] =>
  scanNeedsLocation()
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];

export function createPermissionCheck(): PermissionCheck {
  // Only a request tells the two denials apart, so its answer is kept for later checks.
  let denial: 'denied' | 'deniedForGood' = 'denied';
  return async (ask) => {
    // iOS prompts by itself, and reports a denial as the adapter's state.
    if (Platform.OS !== 'android') return null;
    const held = await Promise.all(needed().map((permission) => PermissionsAndroid.check(permission)));
    if (held.every(Boolean)) return null;
    if (!ask) return denial;
    const answers = Object.values(await PermissionsAndroid.requestMultiple(needed()));
    if (answers.every((answer) => answer === 'granted')) return null;
    denial = answers.includes('never_ask_again') ? 'deniedForGood' : 'denied';
    return denial;
  };
}
