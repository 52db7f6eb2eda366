import { createInput } from '@gluestack-ui/core/input/creator';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { useColors } from '@/hooks/ui/colors';

function Frame({
  states,
  className,
  ...props
}: ViewProps & { states?: { focus?: boolean; invalid?: boolean } }): ReactElement {
  const border = states?.invalid
    ? 'border-danger'
    : states?.focus
      ? 'border-action'
      : 'border-outline';
  return (
    <View
      className={`flex-row overflow-hidden rounded-input bg-card ${states?.focus ? 'border-2 p-0' : 'border p-[1px]'} ${border} ${className}`}
      {...props}
    />
  );
}

function Entry(props: TextInputProps): ReactElement {
  return (
    <TextInput
      {...props}
      placeholderTextColor={useColors().quiet}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // On iOS a line height pushes a single line off centre.
      className={`min-h-12 min-w-0 flex-1 px-3 py-2.5 font-regular text-ink web:outline-none web:placeholder:text-quiet ${props.multiline ? 'text-base' : 'text-[1rem] web:leading-normal'}`}
    />
  );
}

/** For a box whose input must render without its frame. The input is `TextFrame.Input`. */
export const TextFrame = createInput({ Root: Frame, Input: Entry, Icon: View, Slot: View });
