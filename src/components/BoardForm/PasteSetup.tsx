import { getStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BOARDS } from '../../model/boards';
import type { SharedSetup } from '../../model/types';
import { setupIn, type PasteProblem } from '../../services/storage/setupText';
import { ActionRow } from '../Common/ActionRow';
import { Badge } from '../Common/Badge';
import { Text } from '../Common/Text';

/** What the form will save, and why the last paste was refused. */
export interface Paste {
  setup: SharedSetup | null;
  refusal: string | null;
}

const REFUSALS: Record<PasteProblem | 'unreadable', string> = {
  unreadable: 'The clipboard could not be read. Allow pasting, and try again.',
  none: 'The clipboard holds no set-up. Copy the text that Copy set-up made, and try again.',
  several: 'That text holds more than one set-up. Copy only one.',
  tooLong: 'That text is over 64 KB. Copy only the set-up.',
  cut: 'That set-up is cut short. Copy all of it, from “Pin Control set-up” to “End of set-up”.',
  damaged: 'That set-up is damaged: a part is missing or changed. Have it sent again.',
  newer: 'That set-up comes from a newer version of the app. Update this one first.',
};

export const otherChip = ({ boardType }: SharedSetup) =>
  `That set-up is for another chip: its board type is ${BOARDS[boardType].title}.`;

interface Props extends Paste {
  onPaste(setup: SharedSetup): void;
  onRefusal(refusal: string): void;
}

export function PasteSetup({ setup, refusal, onPaste, onRefusal }: Props) {
  const taken =
    setup &&
    `Save gives every pin the set-up and label from ${setup.name}${setup.key ? ', and tries its key if the board is locked' : ''}.`;
  useAnnouncement(refusal ?? taken ?? undefined);
  const paste = async () => {
    const found = await getStringAsync().then(setupIn, () => 'unreadable' as const);
    if (typeof found === 'string') onRefusal(REFUSALS[found]);
    else onPaste(found);
  };
  return (
    <View>
      {/* Above the button: below it, Save could hide the answer. */}
      <View role="status" aria-live="polite">
        {refusal && <Badge icon="alert-circle" color={Colors.error} text={refusal} />}
        {taken && <Badge icon="check-circle" color={Colors.onText} text={taken} />}
        {!refusal && !taken && <Text variant="note">Have you been sent the pins and labels?</Text>}
      </View>
      <ActionRow icon="content-paste" label="Paste set-up" onPress={paste} />
    </View>
  );
}
