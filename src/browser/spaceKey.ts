/** React Native for Web lets Space press only a button. On a switch or a choice it would scroll the page. */
export function pressWithSpace(event: KeyboardEvent): void {
  const { key, repeat, target, defaultPrevented } = event;
  if (key !== ' ' || defaultPrevented || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=switch], [role=checkbox], [role=radio]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}
