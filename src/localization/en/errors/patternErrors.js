export default {
  INVALID_PATTERN: 'Invalid pattern: {{reason}}',
  PATTERN_TOO_LONG: 'A pattern can have at most {{limit}} characters',
};
