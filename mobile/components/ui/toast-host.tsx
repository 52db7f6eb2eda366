import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A browser reads out only what enters a live region that was there before. */
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

function bubble(
  icon: IconName,
  { type, text1, isVisible }: ToastConfigParams<unknown>,
): ReactElement {
  return (
    <View aria-live={LIVE} className="mx-14 max-w-form">
      {/* A hidden toast must leave the page, or its text would outlive a sign-out. */}
      {isVisible && (
        <View
          role={type === 'error' ? 'alert' : 'status'}
          className="flex-row items-center gap-2 rounded-card bg-banner px-4 py-3"
        >
          <Icon as={icon} tone="snow" size={18} />
          <Text capped variant="label" tone="snow" className="shrink">
            {text1}
          </Text>
        </View>
      )}
    </View>
  );
}

const LOOKS: ToastConfig = {
  success: (toast) => bubble('check', toast),
  error: (toast) => bubble('circleAlert', toast),
};

export function ToastHost(): ReactElement {
  return <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + 6} />;
}
