import assistantErrors from './assistantErrors';
import cloudErrors from './cloudErrors';
import fileErrors from './fileErrors';
import gitErrors from './gitErrors';
import patternErrors from './patternErrors';
import runErrors from './runErrors';
import searchErrors from './searchErrors';
import snippetErrors from './snippetErrors';
import trashErrors from './trashErrors';

/** The user's text for each AppError code. */
export default {
  UNEXPECTED: 'Something went wrong. Please try again.',
  CANCELLED: 'Cancelled',
  NO_CONNECTION: 'No connection',
  PROJECT_NEEDED: 'Open or create a project first.',
  DATABASE_RESET:
    'Tabstop’s settings were damaged and have been reset. Your projects are safe.',
  DATABASE_TOO_NEW:
    'Your data was saved by a newer version. Update Tabstop to open it.',
  ...assistantErrors,
  ...cloudErrors,
  ...fileErrors,
  ...gitErrors,
  ...patternErrors,
  ...runErrors,
  ...searchErrors,
  ...trashErrors,
  ...snippetErrors,
};
