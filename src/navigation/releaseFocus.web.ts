/**
 * Takes the focus from a screen that has just been covered. The browser would do so a frame later, with an
 * event for which React renders the next piece of the new screen ahead of everything else that is waiting.
 */
export function releaseFocus(): void {
  document.querySelector<HTMLElement>('[aria-hidden=true] :focus')?.blur();
}
