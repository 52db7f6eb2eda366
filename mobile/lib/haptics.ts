import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function play(effect: () => Promise<void>): void {
  if (Platform.OS !== 'web') effect().catch(() => undefined);
}

export const feelTap = (): void =>
  play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));

export const feelSuccess = (): void =>
  play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));

export const feelRefusal = (): void =>
  play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
