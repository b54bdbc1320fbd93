import {customAlphabet} from 'nanoid/non-secure';

/** Returns a random identifier that is also a valid file name on any volume. */
export const createId = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
