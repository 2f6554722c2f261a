import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { familyTitleOf, moduleIdOf } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectBoardOnModule } from '../../reducers/selectors';
import type { Sighting } from '../../services/transport/types';
import { Badge } from '../Common/Badge';
import { ListRow } from '../Common/ListRow';
import { Text } from '../Common/Text';

const BAR_THRESHOLDS_DBM = [-100, -85, -72, -60];

interface Props {
  sighting: Sighting;
  onPick(sighting: Sighting): void;
}

export const ModuleRow = memo(function ModuleRow({ sighting, onPick }: Props) {
  const { deviceId, rssi, moduleFamily } = sighting;
  const savedAs = useAppSelector((state) => selectBoardOnModule(state, deviceId)?.name);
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
      <Text variant="note">{strength}</Text>
    </View>
  );
  return (
    <ListRow
      icon="bluetooth"
      title={name}
      label={[name, moduleIdOf(sighting), family, saved, strength].filter(Boolean).join(', ')}
      aside={signal}
      onPress={() => onPick(sighting)}
    >
      <Text variant="code">{moduleIdOf(sighting)}</Text>
      <Text variant="note">{family}</Text>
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
