import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Sends `message` to the screen reader when it changes. VoiceOver and TalkBack ignore the alert and status roles. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
