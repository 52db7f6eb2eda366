import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface FieldGroupProps {
  title: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** Titles choices, which draw their own frames and so need no card. */
export function FieldGroup({
  title,
  role = 'radiogroup',
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View role={role} aria-label={title} className="gap-2">
      <Text variant="label" tone="quiet" className="px-1 pt-2">
        {title}
      </Text>
      {children}
    </View>
  );
}
