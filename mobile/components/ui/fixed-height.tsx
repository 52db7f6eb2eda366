import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type FixedHeightProps = { largest: ReactNode; children: ReactNode };

/** Takes the height of `largest` whatever it shows, so that the rows below never move. */
export function FixedHeight({ largest, children }: FixedHeightProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="opacity-0 web:invisible">
        {largest}
      </View>
      <View className="absolute inset-0 overflow-hidden">{children}</View>
    </View>
  );
}
