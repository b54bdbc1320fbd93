import {AppText} from 'common/AppText/AppText';
import {useInitialFocus} from './useOverlayFocus';

/** The heading of a dialog or menu, where a screen reader starts. It takes AppText's props. */
export const OverlayTitle = props => (
  <AppText
    ref={useInitialFocus()}
    role="heading"
    ellipsizeMode="middle"
    {...props}
  />
);
