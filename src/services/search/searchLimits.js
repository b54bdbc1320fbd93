/** A search stops at this many matches. */
export const MAX_MATCH_COUNT = 10_000;

/** The matching of one line cannot be interrupted, so a longer line is skipped. */
export const MAX_LITERAL_LINE_LENGTH = 100_000;
export const MAX_REGEX_LINE_LENGTH = 10_000;
