import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `text` to screen readers whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
