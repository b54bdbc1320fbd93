import Joi from 'joi';
import {AppError} from 'utils/AppError';

export const MAX_TITLE_LENGTH = 60;
const MAX_PREFIX_LENGTH = 30;
const MAX_BODY_LENGTH = 10_000;

// Each message is an error code.
const snippetSchema = Joi.object({
  title: Joi.string().trim().max(MAX_TITLE_LENGTH).messages({
    'string.empty': 'SNIPPET_TITLE_EMPTY',
    'string.max': 'SNIPPET_TITLE_TOO_LONG',
  }),
  prefix: Joi.string()
    .trim()
    .allow('')
    .max(MAX_PREFIX_LENGTH)
    .pattern(/^[\p{L}_][\p{L}\p{N}_]*$/u)
    .messages({'*': 'SNIPPET_PREFIX_INVALID'}),
  body: Joi.string().pattern(/\S/).max(MAX_BODY_LENGTH).messages({
    '*': 'SNIPPET_BODY_EMPTY',
    'string.max': 'SNIPPET_BODY_TOO_LONG',
  }),
}).unknown();

/** Returns an AppError for each invalid field of `snippet`, by field name. */
export function getSnippetErrors(snippet) {
  const details =
    snippetSchema.validate(snippet, {abortEarly: false}).error?.details ?? [];
  return Object.fromEntries(
    details.map(({path: [fieldName], message: code}) => [
      fieldName,
      new AppError(code, `${fieldName} is invalid`),
    ]),
  );
}
