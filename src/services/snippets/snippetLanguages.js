const INHERITED_LANGUAGE_IDS = {
  typescript: ['javascript'],
  jsx: ['javascript'],
  tsx: ['typescript', 'jsx', 'javascript'],
  jsonc: ['json'],
  scss: ['css'],
  less: ['css'],
};

/** True if `snippet` suits a file in `languageId`; TypeScript also gets JavaScript's snippets. */
export function appliesToLanguage(snippet, languageId) {
  return (
    snippet.language === languageId ||
    Boolean(INHERITED_LANGUAGE_IDS[languageId]?.includes(snippet.language))
  );
}
