import { useFonts } from 'expo-font';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import strong from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { FONTS } from '@/constants/theme';

const FILES = { [FONTS.regular]: regular, [FONTS.strong]: strong };

/** True once text can be drawn. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FILES);
  return isLoaded || error !== null;
}
