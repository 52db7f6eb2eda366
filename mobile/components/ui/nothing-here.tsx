import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NothingHereProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function NothingHere({ icon, title, hint, children }: NothingHereProps): ReactElement {
  return (
    <View className="items-center gap-3 px-6 py-10">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-well">
        <Icon as={icon} tone="quiet" size={36} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="quiet" className="max-w-full text-center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
