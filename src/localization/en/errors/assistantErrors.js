export default {
  AI_ACCESS_DENIED: 'Access denied',
  AI_CONTEXT_TOO_LONG: 'Too much text for this model',
  AI_EMPTY_ANSWER: 'The model sent no answer',
  AI_INTERRUPTED: 'The answer was interrupted',
  AI_KEY_MISSING: 'Add an API key in Settings',
  AI_KEY_REJECTED: 'Key rejected',
  AI_NO_CREDIT: 'No credit left',
  AI_OVERLOADED: 'The provider is overloaded',
  AI_RATE_LIMITED: 'Rate limited, try later',
  AI_REFUSED: 'The model declined to answer',
  AI_REQUEST_FAILED: 'The provider reported an error',
  AI_TRUNCATED: 'The answer was cut short',
  AI_UNEXPECTED_RESPONSE: 'That address didn’t answer like an AI service',
  AI_UNKNOWN_MODEL: 'Model not found',

  AI_ADDRESS_INSECURE: 'Use https. Plain http works only for localhost.',
  AI_ADDRESS_INVALID:
    'Enter an address that starts with https://, without ?, # or @.',
  AI_KEY_EMPTY: 'Paste your API key.',
  AI_KEY_INVALID:
    'This has a space or a symbol that keys never have. Copy the key again.',
  AI_KEY_NEEDED_FOR_HOST: 'Enter the key again to use it with this address.',

  AI_FILE_CHANGED:
    'The file changed in the meantime, so nothing was inserted. Try again.',
  AI_NO_EDITABLE_FILE: 'Open a file that you can edit first.',
  AI_NO_SELECTION: 'Select some code in the editor first.',
  LINK_UNSUPPORTED: 'This link can’t be opened.',
};
