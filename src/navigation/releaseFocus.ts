/** A phone's stack takes the focus from a screen as it covers it. */
export function releaseFocus(): void {}
