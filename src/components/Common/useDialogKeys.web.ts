import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps the keyboard inside an open dialog, away from the switches behind it. Escape cancels. */
export function useDialogKeys(dialog: RefObject<View | null>, onCancel: () => void): void {
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    const box = dialog.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    const enter = () =>
      box.contains(document.activeElement) || box.querySelector<HTMLElement>('[tabindex]')?.focus();
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && cancel();
    enter();
    document.addEventListener('focusin', enter);
    document.addEventListener('keydown', onKey, true);
    return () => {
      document.removeEventListener('focusin', enter);
      document.removeEventListener('keydown', onKey, true);
      opener?.focus();
    };
  }, [dialog]);
}
