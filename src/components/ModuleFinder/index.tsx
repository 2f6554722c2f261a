import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Sighting } from '../../services/transport/types';
import { leaveScan, scanIfExplained, stopScan } from '../../store/controlActions';
import { Band } from '../Common/Band';
import { Toggle } from '../Common/Toggle';
import { Words } from '../Common/Words';
import { ModuleRow } from './ModuleRow';
import { PermissionPage } from './PermissionPage';
import { ScanOutcome } from './ScanOutcome';
import { WaitingRows } from './WaitingRows';

export function ModuleFinder({ onPick }: { onPick(sighting: Sighting): void }) {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { status, sightings } = useAppSelector((state) => state.scan);
  const isExplained = useAppSelector((state) => state.settings.bluetoothExplained);

  useFocusEffect(
    useCallback(() => {
      dispatch(scanIfExplained());
      return () => dispatch(stopScan());
    }, [dispatch]),
  );
  useEffect(() => () => dispatch(leaveScan()), [dispatch]);

  if (status === 'denied' || status === 'deniedForGood') return <PermissionPage denial={status} />;
  if (!isExplained) return <PermissionPage />;

  const isScanning = status === null || status === 'checking' || status === 'scanning';
  return (
    <View style={Surfaces.fill}>
      <Toggle
        label="Scan for modules"
        isOn={isScanning}
        onPress={() => dispatch(isScanning ? stopScan() : scanIfExplained())}
        style={styles.pill}
      >
        <Words style={styles.pillText}>Scan for modules</Words>
      </Toggle>
      <Band>{`Modules nearby: ${sightings.length}`}</Band>
      {(isScanning || sightings.length > 0) && (
        <FlashList
          data={sightings}
          keyExtractor={({ deviceId }) => deviceId}
          renderItem={({ item }) => <ModuleRow sighting={item} onPick={onPick} />}
          ListFooterComponent={isScanning ? <WaitingRows count={sightings.length > 0 ? 1 : 3} /> : null}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      )}
      {/* Below the rows, so that its coming and going moves none of them. */}
      {!isScanning && <ScanOutcome status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    margin: Space.medium,
    paddingHorizontal: Space.huge,
    paddingVertical: Space.medium,
    borderRadius: 30,
    backgroundColor: Colors.ground,
  },
  pillText: { fontSize: 18 },
});
