import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from '@/constants/theme';

/** For the few props that take a colour and no class: icons, gradients, the navigator. */
export function useColors(): Colors {
  return COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
