export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  // These three files have no ligatures, since fontVariant cannot turn them off on a device.
  code: 'JetBrainsMono-Regular',
  codeItalic: 'JetBrainsMono-Italic',
  codeBold: 'JetBrainsMono-Bold',
};

export const TEXT_STYLES = {
  caption: {fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16},
  small: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18},
  label: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  heading: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24},
  title: {fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 32},
  display: {fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 40},
  code: {
    fontFamily: FONTS.code,
    fontSize: 13,
    lineHeight: 20,
  },
};

export const RADIUS = {small: 8, control: 12, sheet: 20, pill: 999};

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
export const RAIL_WIDTH = 76;
export const READING_WIDTH = 720;

export const MOTION_DURATION_MS = 200;

/** Limits the system text size in bars and keys, whose space is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const OVERLAY_SHADOW = '0 8px 32px rgba(2, 21, 38, 0.24)';

/** Returns the "#RRGGBB" `color` at an `opacity` from 0 to 1. */
export function withOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
