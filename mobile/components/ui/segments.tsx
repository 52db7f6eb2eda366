import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

interface SegmentsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="mx-4 mt-3 flex-row rounded-card bg-well p-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center rounded-input px-1 active:opacity-70 ${selected ? 'bg-card' : 'bg-transparent'}`}
          >
            <Text
              capped
              variant={selected ? 'strong' : 'body'}
              tone={selected ? 'ink' : 'quiet'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
