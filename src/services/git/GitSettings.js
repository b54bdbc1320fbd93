import Joi from 'joi';
import {AppError} from 'utils/AppError';

const AUTHOR_KEY = 'gitAuthor';
const TOKEN_PREFIX = 'git.';
const MASK = '••••••••';
const MIN_LENGTH_FOR_HINT = 16;

// Angle brackets and line breaks would end the field in a commit header.
const authorSchema = Joi.object({
  name: Joi.string()
    .trim()
    .pattern(/^[^<>\p{Cc}]+$/u)
    .required(),
  email: Joi.string()
    .trim()
    .pattern(/^[^<>@\s\p{Cc}]+@[^<>@\s\p{Cc}]+$/u)
    .required(),
});

const tokenSchema = Joi.object({
  host: Joi.string()
    .trim()
    .lowercase()
    .replace(/^(https?:\/\/)?([^/]*@)?|\/.*$/g, '')
    .replace(/:443$/, '')
    .pattern(/^([\w.-]+|\[[0-9a-f:]+\])(:\d{1,5})?$/)
    .required(),
  username: Joi.string()
    .trim()
    .allow('')
    .pattern(/^[^:\p{Cc}]+$/u)
    .default(''),
  token: Joi.string()
    .trim()
    .pattern(/^\P{Cc}+$/u)
    .required(),
});

// The value is left out of the message, since it may be a token.
function validateFields(schema, code, fields) {
  const {value, error} = schema.validate(fields, {stripUnknown: true});
  const field = error?.details[0].path[0];
  return {
    value,
    error: error ? new AppError(code, `${field} is invalid`, {field}) : null,
  };
}

const validateAuthor = author =>
  validateFields(authorSchema, 'GIT_AUTHOR_INVALID', author);
const validateToken = fields =>
  validateFields(tokenSchema, 'GIT_TOKEN_INVALID', fields);

export const getAuthorError = author => validateAuthor(author).error;
export const getTokenError = fields => validateToken(fields).error;

function getValidValue({value, error}) {
  if (error) {
    throw error;
  }
  return value;
}

/** The commit author, and one token per host. Tokens are kept only in the keychain. */
export class GitSettings {
  constructor({preferences, secrets}) {
    this.preferences = preferences;
    this.secrets = secrets;
  }

  /** Returns `{name, email}`, or null. */
  getAuthor() {
    return this.preferences.getValue(AUTHOR_KEY);
  }

  async setAuthor(author) {
    await this.preferences.setValue(
      AUTHOR_KEY,
      getValidValue(validateAuthor(author)),
    );
  }

  /** Returns `{username, token}`, or null. */
  getCredentials(host) {
    return this.secrets.getSecret(TOKEN_PREFIX + host);
  }

  /** Returns `{host, username, maskedToken}` items, sorted by host. */
  async listTokens() {
    const hosts = (await this.secrets.listSecretNames())
      .filter(name => name.startsWith(TOKEN_PREFIX))
      .map(name => name.slice(TOKEN_PREFIX.length));
    const tokens = [];
    for (const host of hosts.sort()) {
      const {username, token} = await this.getCredentials(host);
      const hint = token.length >= MIN_LENGTH_FOR_HINT ? token.slice(-4) : '';
      tokens.push({host, username, maskedToken: MASK + hint});
    }
    return tokens;
  }

  /** `fields` is `{host, username?, token}`, and `host` may be a URL. */
  async setToken(fields) {
    const {host, ...credentials} = getValidValue(validateToken(fields));
    await this.secrets.setSecret(TOKEN_PREFIX + host, credentials);
  }

  removeToken(host) {
    return this.secrets.removeSecret(TOKEN_PREFIX + host);
  }
}
