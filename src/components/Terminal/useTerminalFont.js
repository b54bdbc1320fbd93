import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {selectSettings} from 'store/settings/settingsSelectors';

// Of JetBrains Mono, relative to the font size. Box-drawing characters join at this line height.
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.5;

/** Returns the terminal's `textStyle`, one point below the editor's size, and its `characterWidth`. */
export function useTerminalFont() {
  const fontSize = useSelector(selectSettings).fontSize - 1;
  const {fontScale} = useWindowDimensions();

  return useMemo(
    () => ({
      textStyle: {fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT)},
      characterWidth: fontSize * fontScale * CHARACTER_WIDTH,
    }),
    [fontSize, fontScale],
  );
}
