export const LEVEL_APPEARANCES = {
  log: {icon: 'chevron-right', iconColor: 'textMuted', textColor: 'text'},
  info: {icon: 'information-outline', iconColor: 'info', textColor: 'text'},
  warn: {icon: 'alert-outline', iconColor: 'warning', textColor: 'warning'},
  error: {
    icon: 'close-circle-outline',
    iconColor: 'danger',
    textColor: 'danger',
  },
};

/** `level` is a console level or "all". */
export const filterLines = (lines, level) =>
  level === 'all' ? lines : lines.filter(line => line.level === level);

// eslint-disable-next-line no-control-regex
const ANSI_STYLE_PATTERN = /\u001b\[[\d;]*m/g;

/** Returns the text of `line` without the terminal colour codes that a program may print. */
export const getPlainText = line => line.text.replace(ANSI_STYLE_PATTERN, '');
