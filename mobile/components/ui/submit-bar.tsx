import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { SendProblem } from './send-problem';

interface SubmitBarProps {
  label: string;
  change: { error: unknown; isPending: boolean };
  onPress: () => void;
  disabled?: boolean;
}

/** A form's footer, which keeps its button and its failure in sight above the keyboard. */
export function SubmitBar({ change, ...button }: SubmitBarProps): ReactElement {
  return (
    <View className="gap-2 px-4 py-3">
      <SendProblem error={change.error} />
      <Button {...button} busy={change.isPending} />
    </View>
  );
}
