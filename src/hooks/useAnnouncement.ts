import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver speak each new text. It ignores `aria-live`, which serves Android and browsers. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    // Queued, or a notice would cut off the state that it explains.
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
