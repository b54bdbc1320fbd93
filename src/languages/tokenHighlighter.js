import {tagHighlighter, tags} from '@lezer/highlight';

const TAGS_BY_TOKEN_TYPE = {
  keyword: [tags.keyword],
  function: [
    tags.function(tags.variableName),
    tags.function(tags.definition(tags.variableName)),
    tags.function(tags.propertyName),
    tags.standard(tags.variableName),
    tags.macroName,
  ],
  type: [tags.typeName, tags.className, tags.namespace],
  property: [tags.propertyName, tags.special(tags.variableName)],
  constant: [
    tags.bool,
    tags.null,
    tags.atom,
    tags.self,
    tags.character,
    tags.color,
    tags.labelName,
    tags.constant(tags.name),
  ],
  number: [tags.number, tags.unit],
  string: [tags.string, tags.attributeValue],
  escape: [tags.escape],
  interpolation: [tags.special(tags.brace)],
  regexp: [tags.regexp],
  tag: [tags.tagName, tags.documentMeta],
  attribute: [tags.attributeName, tags.meta],
  comment: [tags.comment],
  punctuation: [
    tags.punctuation,
    tags.operator,
    tags.processingInstruction,
    tags.contentSeparator,
  ],
  variable: [tags.variableName],
  code: [tags.monospace],
  heading: [tags.heading],
  emphasis: [tags.emphasis],
  strong: [tags.strong],
  link: [tags.link, tags.url],
  inserted: [tags.inserted],
  deleted: [tags.deleted],
};

/** Returns a Lezer highlighter whose classes are `classPrefix` plus a key of TOKEN_STYLES. */
export function createTokenHighlighter(classPrefix = '') {
  return tagHighlighter(
    Object.entries(TAGS_BY_TOKEN_TYPE).map(([tokenType, tag]) => ({
      tag,
      class: classPrefix + tokenType,
    })),
  );
}
