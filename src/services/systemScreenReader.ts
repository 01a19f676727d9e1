import { AccessibilityInfo } from 'react-native';
import { Store } from '@/state/Store';
import type { ScreenReader } from './AppServices';

export function createSystemScreenReader(): ScreenReader {
  const isEnabled = new Store(false);
  const setEnabled = (value: boolean) => isEnabled.setState(value);
  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled,
    // Without `queue`, VoiceOver drops an announcement while it reads the activated button.
    announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
