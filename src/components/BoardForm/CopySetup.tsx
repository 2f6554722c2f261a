import { useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { shareableKeyOf } from '../../model/lock';
import type { BoardProfile, PinConfig } from '../../model/types';
import { setupTextOf } from '../../services/storage/setupText';
import { ActionRow } from '../Common/ActionRow';
import { Option } from '../Form/Option';

export function CopySetup({ board, pins }: { board: BoardProfile; pins: PinConfig[] }) {
  const copy = useCopy();
  const [includesKey, setIncludesKey] = useState(false);
  const { boardType, name } = board;
  const key = shareableKeyOf(board);
  return (
    <>
      {key && (
        <Option
          role="checkbox"
          title="Include the key"
          note="Whoever gets the copy can then work the board, and unlock it."
          isChosen={includesKey}
          onPress={() => setIncludesKey(!includesKey)}
        />
      )}
      <ActionRow
        icon="content-copy"
        label="Copy set-up"
        onPress={() => copy(setupTextOf({ boardType, name, pins, key: includesKey ? key : null }))}
      />
    </>
  );
}
