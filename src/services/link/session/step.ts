import type { Exchange } from './channel';

/** An exchange that could go on the wire next. `begin` is called only if it does. */
export interface Step extends Exchange {
  begin(): void;
}
