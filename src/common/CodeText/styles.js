import {getTokenStyle, TOKEN_STYLES} from 'languages/tokenStyles';
import {createStyles} from 'theme/createStyles';
import {FONTS, TEXT_STYLES} from 'theme/tokens';

// Native text selects a bundled face by its name, not by weight or style.
function getTextStyle(tokenType, colors) {
  const {color, fontStyle, fontWeight} = getTokenStyle(tokenType, colors);
  if (fontWeight) {
    return {color, fontFamily: FONTS.codeBold};
  }
  return fontStyle ? {color, fontFamily: FONTS.codeItalic} : {color};
}

export const useStyles = createStyles(colors => ({
  root: {...TEXT_STYLES.code, color: colors.text},
  ...Object.fromEntries(
    Object.keys(TOKEN_STYLES).map(tokenType => [
      tokenType,
      getTextStyle(tokenType, colors),
    ]),
  ),
}));
