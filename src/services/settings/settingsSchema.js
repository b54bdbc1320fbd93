import Joi from 'joi';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from './fontSizes';

export const THEME_SETTINGS = ['system', 'light', 'dark'];
export const TAB_WIDTHS = [2, 4, 8];

export const DEFAULT_SETTINGS = {
  theme: 'system',
  fontSize: 14,
  tabWidth: 2,
  wordWrap: false,
  autosave: true,
};

const settingsSchema = Joi.object({
  theme: Joi.valid(...THEME_SETTINGS),
  fontSize: Joi.number().integer().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  tabWidth: Joi.valid(...TAB_WIDTHS),
  wordWrap: Joi.boolean(),
  autosave: Joi.boolean(),
});

/** Returns the entries of `values` that are valid settings. */
export function pickValidSettings(values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !settingsSchema.validate({[name]: value}).error,
    ),
  );
}
