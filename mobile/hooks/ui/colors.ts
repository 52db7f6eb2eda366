import { useColorScheme } from 'react-native';
import { COLOR_TOKENS, type Colors } from '@/constants/theme';

/** For the few props that take a colour and no class: icons, gradients, the navigator. */
export function useColors(): Colors {
  return COLOR_TOKENS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
