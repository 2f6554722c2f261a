import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space, Surfaces } from '../../constants/Layout';
import { BEHAVIOUR_TITLES, MODE_TITLES, spokenNameOf } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import type { PinConfig } from '../../model/types';
import { selectIsRadioPin } from '../../reducers/selectors';
import { IconAction } from '../Common/Actions';
import { Badge } from '../Common/Badge';
import { Words } from '../Common/Words';
import { PinControl } from './PinControl';
import { PinOptions } from './PinOptions';

export const PinTile = memo(function PinTile({ pin }: { pin: PinConfig }) {
  const navigation = useNavigation();
  const { boardId, pinKey } = pin;
  const isTaken = useAppSelector((state) => selectIsRadioPin(state, boardId, pinKey));
  const kind = pin.behaviour === 'SWITCH' ? MODE_TITLES[pin.mode] : BEHAVIOUR_TITLES[pin.behaviour];
  return (
    <View testID={`tile-${pinKey}`} style={[Surfaces.tile, Surfaces.fill]}>
      <View style={styles.top}>
        <Words kind="strong" style={styles.label}>
          {pin.label}
        </Words>
        <IconAction
          icon="cog-outline"
          label={`Settings for ${spokenNameOf(pin)}`}
          onPress={() => navigation.navigate('PinSettings', { boardId, pinKey })}
        />
      </View>
      <View style={styles.body}>
        <View>
          <Words kind="code">{`${pinKey} · ${isTaken ? 'Radio' : kind}`}</Words>
          <PinOptions pin={pin} />
        </View>
        {/* The key ends a press or a drag when the list hands this tile to another pin. */}
        {isTaken ? (
          <Badge icon="lock-outline" text="Taken by the radio" />
        ) : (
          <PinControl key={pinKey} pin={pin} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { flex: 1, paddingLeft: Space.medium, paddingTop: Space.medium },
  body: { flex: 1, justifyContent: 'space-between', gap: Space.tiny, padding: Space.medium, paddingTop: 0 },
});
