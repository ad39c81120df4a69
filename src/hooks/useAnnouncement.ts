import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a phone's screen reader, which, unlike a browser, ignores the alert role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
