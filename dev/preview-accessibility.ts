import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks `announceForAccessibilityWithOptions`, and always reports a running screen reader. */
export function installAccessibilityStandIns(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
}
