export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 28;

export function clampFontSize(fontSize) {
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(fontSize)));
}
