import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { kindTitleOf, spokenNameOf, SWITCH_TITLES, TAKERS } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { durationOf } from '../../model/duration';
import { switchesOn } from '../../model/pins';
import type { PinConfig } from '../../model/types';
import { selectTaker } from '../../reducers/selectors';
import { IconAction } from '../Common/Actions';
import { Badge } from '../Common/Badge';
import { PinControl } from './PinControl';
import { PinHeading } from './PinHeading';
import { Shortfall } from './Shortfall';
import { TileFace } from './TileFace';

export const PinTile = memo(function PinTile({ pin, room }: { pin: PinConfig; room: number }) {
  const navigation = useNavigation();
  const { boardId, pinKey, label } = pin;
  const taker = useAppSelector((state) => selectTaker(state, pin));
  const options = taker ? [] : switchesOn(pin).map((name) => SWITCH_TITLES[name]);
  if (!taker && pin.behaviour === 'PULSE') options.unshift(durationOf(pin.pulseMs));
  return (
    <TileFace pin={pin}>
      <PinHeading
        pinKey={pinKey}
        label={label}
        kind={taker ? TAKERS[taker].title : kindTitleOf(pin)}
        options={options}
        room={room}
      />
      {!taker && <Shortfall pin={pin} />}
      {/* The key ends a press or a drag when the list hands this tile to another pin. */}
      {taker ? (
        <Badge icon="lock-outline" text={`Taken by ${TAKERS[taker].name}`} />
      ) : (
        <PinControl key={pinKey} pin={pin} room={room} />
      )}
      <IconAction
        icon="cog-outline"
        size={20}
        label={`Settings for ${spokenNameOf(pin)}`}
        onPress={() => navigation.navigate('PinSettings', { boardId, pinKey })}
        style={styles.gear}
      />
    </TileFace>
  );
});

const styles = StyleSheet.create({
  gear: { position: 'absolute', top: -7, right: -5 },
});
