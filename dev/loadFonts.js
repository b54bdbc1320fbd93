import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import codeBoldUrl from 'assets/fonts/JetBrainsMono-Bold.ttf';
import codeItalicUrl from 'assets/fonts/JetBrainsMono-Italic.ttf';
import codeUrl from 'assets/fonts/JetBrainsMono-Regular.ttf';
import mediumUrl from 'assets/fonts/Poppins-Medium.ttf';
import regularUrl from 'assets/fonts/Poppins-Regular.ttf';
import semiBoldUrl from 'assets/fonts/Poppins-SemiBold.ttf';
import {FONTS} from 'theme/tokens';

const URLS_BY_FAMILY = {
  MaterialDesignIcons: iconFontUrl,
  [FONTS.regular]: regularUrl,
  [FONTS.medium]: mediumUrl,
  [FONTS.semiBold]: semiBoldUrl,
  [FONTS.code]: codeUrl,
  [FONTS.codeItalic]: codeItalicUrl,
  [FONTS.codeBold]: codeBoldUrl,
};

/** Gives the browser the fonts that the native projects embed. */
export function loadFonts() {
  return Promise.all(
    Object.entries(URLS_BY_FAMILY).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
}
