import {clamp} from 'utils/clamp';

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 28;

export function clampFontSize(fontSize) {
  return clamp(Math.round(fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE);
}
