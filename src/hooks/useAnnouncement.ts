import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `text` each time that it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
