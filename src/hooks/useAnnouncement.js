import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. Only a string is spoken. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
