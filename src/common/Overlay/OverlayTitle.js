import {AppText} from 'common/AppText/AppText';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useInitialFocus} from './useOverlayFocus';

/** The heading of a dialog or menu, where a screen reader starts. It takes AppText's props. */
export const OverlayTitle = props => (
  <AppText
    ref={useInitialFocus()}
    role="heading"
    ellipsizeMode="middle"
    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    {...props}
  />
);
