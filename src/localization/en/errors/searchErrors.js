export default {
  TOO_MANY_GLOBS: 'A pattern can stand for at most {{limit}} alternatives',
  SEARCH_RESULT_STALE: 'It has changed since the search.',
  REPLACE_INVALID_ENCODING:
    'Its text isn’t valid in its encoding. Open it and choose another encoding first.',
  REPLACE_UNDO_STALE:
    'It has changed since. Its earlier text is in its file history.',
};
