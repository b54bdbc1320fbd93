export default {
  RUN_NOT_SUPPORTED: 'Run not supported for {{extension}}',
  RUN_IN_PROGRESS:
    'A program is already running in this project. Stop it first.',
  RUN_UNCAUGHT_ERROR: '{{message}}',
  RUN_TIME_LIMIT: 'Time limit reached',
  RUN_MEMORY_LIMIT: 'Memory limit reached: a program can use 256 MB',
  RUN_STACK_OVERFLOW: 'Stack overflow: too many nested calls',
  RUN_UNSETTLED_AWAIT:
    'The program ended while a top-level await was still waiting',
  RUN_FILE_TOO_LARGE: '{{path}} is larger than 5 MB, so it can’t run',
  RUN_FILE_NOT_TEXT:
    '{{path}} isn’t UTF-8 text, or holds a NUL character. If it has another encoding, open it and choose Reopen with encoding.',
  RUN_ENGINE_FAILED: 'The run engine stopped unexpectedly. Please run again.',
  RUN_ENGINE_TERMINATED:
    'The system ended the run, probably to free memory. Please run again.',
  RUN_NO_REPLY:
    'No answer after 2 seconds. If the expression never ends, tap Stop.',
};
