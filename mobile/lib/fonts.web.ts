import commonRegular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import commonStrong from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
import wholeRegular from 'pretendard/dist/web/static/woff2/Pretendard-Regular.woff2';
import wholeStrong from 'pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2';
import { FONTS } from '@/constants/theme';

const SYLLABLES = 'U+AC00-D7A3';

// A family's faces are tried from the last to the first, and fetched on first use. So the whole
// font, three times the size, is fetched only for a rare syllable, such as some names have.
for (const [family, file, unicodeRange] of [
  [FONTS.regular, wholeRegular, SYLLABLES],
  [FONTS.strong, wholeStrong, SYLLABLES],
  [FONTS.regular, commonRegular],
  [FONTS.strong, commonStrong],
] as const) {
  document.fonts.add(new FontFace(family, `url("${file}")`, { display: 'swap', unicodeRange }));
}

/** A browser draws with the system's font until ours has come. */
export const useAppFonts = (): boolean => true;
