import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`overflow-hidden rounded-card bg-card ${className}`} {...props} />;
}

/** A titled card of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" tone="quiet" className="px-1 pt-2">
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}
