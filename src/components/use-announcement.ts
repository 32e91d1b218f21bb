import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks text through the screen reader once, and again whenever it changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    // Without queue, VoiceOver drops an announcement that coincides with a screen change.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
