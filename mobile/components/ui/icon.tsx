import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/ui/colors';
import * as icons from './icons';
import type { Tone } from './text';

export type IconName = keyof typeof icons;

interface IconProps {
  as: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ as, tone = 'ink', size = 22 }: IconProps): ReactElement {
  const Glyph = icons[as];
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={size} />
    </View>
  );
});
