import {createContext} from 'react';

/** True inside an Overlay until its opening animation ends. */
export const OverlayOpeningContext = createContext(false);
