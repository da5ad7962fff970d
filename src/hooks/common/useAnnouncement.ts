import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` whenever it changes after the first render. */
export function useAnnouncement(message: string | null | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) announce(message);
    previousMessageRef.current = message;
  }, [message]);
}
