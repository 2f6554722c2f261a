import { openAppSettings, openLocationSettings } from '../../services/platform/systemSettings';
import type { Action } from './Actions';

const ifOffered = (label: string, onPress: (() => void) | null): Action[] =>
  onPress ? [{ label, onPress }] : [];

export const OPEN_SETTINGS = ifOffered('Open settings', openAppSettings);

export const OPEN_LOCATION_SETTINGS = ifOffered('Location settings', openLocationSettings);
