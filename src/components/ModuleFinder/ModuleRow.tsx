import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { familyTitleOf, moduleIdOf } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectBoards } from '../../reducers/selectors';
import type { Sighting } from '../../services/transport/types';
import { Badge } from '../Common/Badge';
import { ListRow } from '../Common/ListRow';
import { Words } from '../Common/Words';

const BAR_THRESHOLDS_DBM = [-100, -85, -72, -60];

interface Props {
  sighting: Sighting;
  onPick(sighting: Sighting): void;
}

export const ModuleRow = memo(function ModuleRow({ sighting, onPick }: Props) {
  const { deviceId, rssi, moduleFamily } = sighting;
  const savedAs = useAppSelector(
    (state) => selectBoards(state).find((board) => board.deviceId === deviceId)?.name,
  );
  const name = sighting.name?.trim() || `Unnamed ${moduleFamily ? 'module' : 'device'}`;
  const family = moduleFamily ? familyTitleOf(moduleFamily) : 'May not be a serial module';
  const strength = rssi === null ? 'no signal' : `${rssi} dBm`;
  const saved = savedAs && `Saved as ${savedAs}`;
  const signal = (
    <View style={styles.signal}>
      <View style={styles.bars}>
        {BAR_THRESHOLDS_DBM.map((threshold, index) => (
          <View
            key={threshold}
            style={[styles.bar, { height: 6 + 4 * index }, rssi !== null && rssi >= threshold && styles.lit]}
          />
        ))}
      </View>
      <Words kind="note">{strength}</Words>
    </View>
  );
  return (
    <ListRow
      icon="bluetooth"
      title={name}
      label={[name, moduleIdOf(sighting), family, strength, saved].filter(Boolean).join(', ')}
      aside={signal}
      onPress={() => onPick(sighting)}
    >
      <Words kind="code">{moduleIdOf(sighting)}</Words>
      <Words kind="note">{family}</Words>
      {saved && <Badge icon="bookmark-check" color={Colors.onText} text={saved} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  signal: { alignItems: 'center', minWidth: 58 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1, backgroundColor: Colors.rule },
  lit: { backgroundColor: Colors.text },
});
