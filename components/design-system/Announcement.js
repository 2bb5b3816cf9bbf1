import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Says the message through the screen reader whenever it changes. */
export function Announcement({ message }) {
  useEffect(() => {
    // Queued, so that VoiceOver does not drop it while it reads the new screen's title.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return null;
}
