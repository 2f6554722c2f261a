/** A phone's stack moves the focus by itself. */
export function followWithFocus(): void {}
