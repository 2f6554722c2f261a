import { Colors } from '../../constants/Colors';
import { BEHAVIOUR_TITLES, SWITCH_TITLES } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { canBehave, canWork, honouredSetup, honours } from '../../model/abilities';
import { BLANK_MEMORY, hasFailSafe } from '../../model/memory';
import { switchesOn } from '../../model/pins';
import { hasSetup } from '../../model/setupCode';
import type { PinConfig } from '../../model/types';
import type { RootState } from '../../reducers';
import { selectAbilities, selectPinState, selectView } from '../../reducers/selectors';
import { Badge } from '../Common/Badge';

/** A saved setting that the board does not hold, in words. */
function selectShortfall(state: RootState, pin: PinConfig): string | null {
  const abilities = selectAbilities(state, pin.boardId);
  if (!canBehave(abilities, pin.behaviour)) return `${BEHAVIOUR_TITLES[pin.behaviour]} needs a newer sketch`;
  if (!canWork(abilities, pin)) return 'Over 60 s needs a newer sketch';
  const lacking = switchesOn(pin).find((name) => !honours(abilities, name, pin.mode));
  if (lacking) return `No ${SWITCH_TITLES[lacking].toLowerCase()} on this sketch`;
  // Those statuses say so themselves, and a line that came and went would move the tiles below.
  if (['waiting', 'restoring'].includes(selectView(state, pin).status)) return null;
  const memory = selectPinState(state, pin) ?? BLANK_MEMORY;
  if (pin.failSafe && !hasFailSafe(pin, memory)) return 'Fail-safe not on the board yet';
  const isPending =
    abilities && pin.kind === 'DIGITAL' && !hasSetup(honouredSetup(pin, abilities), memory.seen.setup);
  return isPending ? 'Change not on the board yet' : null;
}

export function Shortfall({ pin }: { pin: PinConfig }) {
  const shortfall = useAppSelector((state) => selectShortfall(state, pin));
  return shortfall && <Badge icon="alert-circle-outline" color={Colors.warning} text={shortfall} />;
}
