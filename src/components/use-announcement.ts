import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks text through the screen reader once, and again whenever it changes. Text that changes
 * within delayMs is skipped.
 */
export function useAnnouncement(text: string | null, delayMs = 0): void {
  useEffect(() => {
    if (!text) return;
    const timeoutId = setTimeout(() => {
      // Without queue, VoiceOver drops an announcement that coincides with a screen change.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [text, delayMs]);
}
