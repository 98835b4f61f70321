import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const pendingMessages = new Set();

function flushMessages() {
  AccessibilityInfo.announceForAccessibility([...pendingMessages].join('\n'));
  pendingMessages.clear();
}

/** Joins the messages of one render, because each announcement interrupts the previous one. */
export function announceMessage(message) {
  if (pendingMessages.size === 0) {
    Promise.resolve().then(flushMessages);
  }
  pendingMessages.add(message);
}

/** Announces each new non-empty `message` to the screen reader, while its screen is focused. */
export function useAnnouncement(message) {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      announceMessage(message);
    }
  }, [message, navigation]);
}
