import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { SendProblem } from './send-problem';

interface SubmitBarProps extends ComponentProps<typeof Button> {
  /** The request that the button makes. */
  change?: { error: unknown; isPending: boolean };
  children?: ReactNode;
}

/** A form's footer, which keeps its button and its failure in sight above the keyboard. */
export function SubmitBar({ change, children, ...button }: SubmitBarProps): ReactElement {
  return (
    <View className="gap-2 px-4 py-3">
      {change && <SendProblem error={change.error} />}
      {children}
      <Button capped busy={change?.isPending} {...button} />
    </View>
  );
}
