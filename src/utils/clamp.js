/** Returns `value` limited to `minimum`..`maximum`. If the bounds cross, `minimum` wins. */
export const clamp = (value, minimum, maximum) =>
  Math.max(minimum, Math.min(value, maximum));
