import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/ui/colors';
import type { Tone } from './text';

interface IconProps {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ as: Glyph, tone = 'ink', size = 22 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={size} />
    </View>
  );
}
