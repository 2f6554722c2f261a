import { useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { LIMITS, pollInterval } from '../../model/fields';
import { settingsChanged } from '../../reducers/settings';
import { LabelledInput } from '../Form/TextField';

/** Applies as it is typed. A bad value puts back the one from before, not a part such as the 500 of 50000. */
export function PollField() {
  const dispatch = useAppDispatch();
  const pollMs = useAppSelector((state) => state.settings.pollMs);
  const [typed, setTyped] = useState<{ text: string; error?: string } | null>(null);
  const before = useRef(pollMs);
  const change = (text: string) => {
    const { data = before.current, error } = pollInterval.safeParse(text);
    dispatch(settingsChanged({ pollMs: data }));
    setTyped({ text, error: error && `${error.issues[0]?.message} It stays at ${data} ms.` });
  };
  return (
    <LabelledInput
      label="Analog polling interval"
      hint={`${LIMITS.pollMs.min} to ${LIMITS.pollMs.max} ms. With many pins a round takes longer.`}
      inputMode="numeric"
      value={typed?.text ?? String(pollMs)}
      error={typed?.error}
      onChange={change}
      onBlur={() => {
        before.current = pollMs;
        if (!typed?.error) setTyped(null);
      }}
    />
  );
}
