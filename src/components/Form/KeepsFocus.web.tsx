import type { ReactNode } from 'react';

const UNBOXED = { display: 'contents' };

/** A press inside leaves the focus in its field, as on a phone, so the field does not render again first. */
export function KeepsFocus({ children }: { children: ReactNode }) {
  return (
    <div style={UNBOXED} onMouseDown={(event) => event.preventDefault()}>
      {children}
    </div>
  );
}
