import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { sortedBySignal } from '../../reducers/scan';
import { selectSightings } from '../../reducers/selectors';
import { hasModule } from '../../services/connection/machine';
import type { Sighting } from '../../services/transport/types';
import { findAllDevices, leaveScan, scanIfExplained, stopScan } from '../../store/controlActions';
import { TextAction } from '../Common/Actions';
import { Band } from '../Common/Band';
import { Toggle } from '../Common/Toggle';
import { Text } from '../Common/Text';
import { ModuleRow } from './ModuleRow';
import { PermissionPage } from './PermissionPage';
import { ScanOutcome } from './ScanOutcome';
import { WaitingRows } from './WaitingRows';

export function ModuleFinder({ onPick }: { onPick(sighting: Sighting): void }) {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<Sighting>>(null);
  const { status, findsAll } = useAppSelector((state) => state.scan);
  const sightings = useAppSelector(selectSightings);
  const isExplained = useAppSelector((state) => state.settings.bluetoothExplained);
  const inUse = useAppSelector(({ boards, connection: { boardId, phase } }) =>
    boardId && hasModule(phase) ? boards[boardId]?.name : undefined,
  );

  // Not on each focus: Android allows few scans, and a look at a module's form must not cost one.
  useEffect(() => {
    dispatch(scanIfExplained());
    return () => dispatch(leaveScan());
  }, [dispatch]);

  const sort = () => {
    dispatch(sortedBySignal());
    list.current?.scrollToOffset({ offset: 0 });
  };

  if (status === 'denied' || status === 'deniedForGood') return <PermissionPage denial={status} />;
  if (!isExplained) return <PermissionPage />;

  const isScanning = status === null || status === 'checking' || status === 'scanning';
  const foot = (
    <>
      {isScanning && <WaitingRows count={sightings.length > 0 ? 1 : 3} />}
      {inUse !== undefined && (
        <Text
          variant="note"
          style={styles.tip}
        >{`${inUse} is saved and connected, so its module is not listed.`}</Text>
      )}
      {status === 'stopped' && (
        <Text variant="note" style={styles.tip}>
          Not sure which is yours? Hold the phone against it, scan again and sort by signal: it comes first. A
          module that is connected to a phone is not listed.
        </Text>
      )}
    </>
  );
  const top = (
    <>
      <Toggle
        label="Scan for modules"
        isOn={isScanning}
        onPress={() => dispatch(isScanning ? stopScan() : scanIfExplained())}
        style={styles.pill}
      >
        <Text style={styles.pillText}>Scan for modules</Text>
      </Toggle>
      <Toggle
        label="Show all devices"
        isOn={findsAll}
        onPress={() => dispatch(findAllDevices(!findsAll))}
        style={styles.filter}
      >
        <Text>Show all devices</Text>
      </Toggle>
      <Band
        action={<TextAction label="Sort by signal" onPress={sort} />}
      >{`${findsAll ? 'Devices' : 'Modules'} nearby: ${sightings.length}`}</Band>
    </>
  );
  return (
    <View style={Surfaces.fill}>
      <FlatList
        ref={list}
        data={sightings}
        keyExtractor={({ deviceId }) => deviceId}
        renderItem={({ item }) => <ModuleRow sighting={item} onPick={onPick} />}
        ListHeaderComponent={top}
        ListFooterComponent={foot}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
      {/* Below the rows, so that its coming and going moves none of them. */}
      {!isScanning && status !== 'stopped' && (
        <ScanOutcome status={status} hasOneInUse={inUse !== undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    margin: Space.medium,
    marginBottom: Space.tiny,
    paddingHorizontal: Space.huge,
    paddingVertical: Space.medium,
    borderRadius: 30,
    backgroundColor: Colors.ground,
  },
  filter: { marginHorizontal: Space.medium + Space.huge, marginBottom: Space.tiny },
  tip: { paddingHorizontal: Space.large, paddingTop: Space.large },
  pillText: { fontSize: 18 },
});
