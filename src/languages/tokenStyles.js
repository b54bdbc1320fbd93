/** The style of each token type. `color` is a key of the theme's syntax palette. */
export const TOKEN_STYLES = {
  keyword: {color: 'keyword'},
  function: {color: 'function'},
  type: {color: 'type'},
  property: {color: 'property'},
  constant: {color: 'constant'},
  number: {color: 'number'},
  string: {color: 'string'},
  escape: {color: 'escape'},
  interpolation: {color: 'escape'},
  regexp: {color: 'regexp'},
  tag: {color: 'tag'},
  attribute: {color: 'attribute'},
  comment: {color: 'comment', fontStyle: 'italic'},
  punctuation: {color: 'punctuation'},
  variable: {color: 'variable'},
  code: {color: 'property'},
  heading: {color: 'heading', fontWeight: 'bold'},
  emphasis: {color: 'emphasis', fontStyle: 'italic'},
  strong: {color: 'emphasis', fontWeight: 'bold'},
  link: {color: 'link'},
  inserted: {color: 'string'},
  deleted: {color: 'regexp'},
};

/** Returns the CSS or React Native text style of `tokenType` in the theme palette `colors`. */
export function getTokenStyle(tokenType, colors) {
  const style = TOKEN_STYLES[tokenType];
  return {...style, color: colors.syntax[style.color]};
}
