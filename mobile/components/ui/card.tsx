import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`overflow-hidden rounded-card bg-card ${className}`} {...props} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" tone="quiet" className="px-1 py-2">
      {children}
    </Text>
  );
}

/** A titled card of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <Card>{children}</Card>
    </View>
  );
}
