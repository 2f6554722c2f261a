const COVERED = '[aria-hidden=true]';

/** Where the keyboard was on each screen that is covered now. */
let openers: HTMLElement[] = [];

/** Takes the focus from a screen that has just been covered, and gives it back on the return. */
export function followWithFocus(): void {
  openers.findLast((opener) => opener.isConnected && !opener.closest(COVERED))?.focus();
  openers = openers.filter((opener) => opener.isConnected && opener.closest(COVERED));
  const left = document.querySelector<HTMLElement>(`${COVERED} :focus`);
  if (left?.matches(':focus-visible')) openers.push(left);
  left?.blur();
}
