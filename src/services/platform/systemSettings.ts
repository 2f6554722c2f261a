import { Linking } from 'react-native';

// Nothing more can be done where the system has no such page.
const ignore = () => {};

export const openAppSettings = () => void Linking.openSettings().catch(ignore);

export const openLocationSettings = () =>
  void Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(ignore);
