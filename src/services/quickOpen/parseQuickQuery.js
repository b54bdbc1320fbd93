const POSITION_PATTERN = /^(.*?):(\d*)(?::(\d*))?$/;

/**
 * Reads the quick open field. Returns `{mode, text, line?, column?}`, where `mode`
 * is "commands" (">"), "symbols" ("@"), "line" (":12") or "files" ("name" or "name:12:3").
 */
export function parseQuickQuery(query) {
  const trimmedQuery = query.trim();
  const mode = {'>': 'commands', '@': 'symbols'}[trimmedQuery[0]];
  if (mode) {
    return {mode, text: trimmedQuery.slice(1).trim()};
  }
  const [, text = trimmedQuery, line, column] =
    POSITION_PATTERN.exec(trimmedQuery) ?? [];
  return {
    mode: trimmedQuery.startsWith(':') ? 'line' : 'files',
    text,
    line: Number(line) || undefined,
    column: Number(column) || undefined,
  };
}
