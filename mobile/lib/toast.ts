import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function flashMessage(type: 'success' | 'error', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5000 : 2000 });
  AccessibilityInfo.announceForAccessibility(text);
}
