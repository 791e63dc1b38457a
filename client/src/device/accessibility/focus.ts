import {AccessibilityInfo, type View} from 'react-native';

export function focusOn(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
