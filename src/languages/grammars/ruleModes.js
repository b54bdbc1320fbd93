import {simpleMode} from '@codemirror/legacy-modes/mode/simple-mode';

// Languages that a list of regular expressions describes well enough.

const HASH_COMMENT = {regex: /#.*/, token: 'comment'};
const SLASH_COMMENT = {regex: /\/\/.*/, token: 'comment'};
const BLOCK_COMMENT = {regex: /\/\*/, token: 'comment', push: 'blockComment'};
const DOUBLE_QUOTED = {regex: /"(?:[^"\\]|\\.)*"?/, token: 'string'};
const SINGLE_QUOTED = {regex: /'(?:[^'\\]|\\.)*'?/, token: 'string'};
const LITERAL = {regex: /(?:true|false|null)\b/, token: 'atom'};
const WORD = {regex: /[\w$-]+/, token: null};
const NUMBER = {
  regex: /[-+]?(?:0x[\da-f]+|(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?)/i,
  token: 'number',
};
const BRACKETS = [
  {regex: /[{[(]/, token: 'bracket', indent: true},
  {regex: /[}\])]/, token: 'bracket', dedent: true},
  {regex: /[:,=!|]/, token: 'punctuation'},
];

const BLOCK_COMMENT_RULES = [
  {regex: /.*?\*\//, token: 'comment', pop: true},
  {regex: /.+/, token: 'comment'},
];

const HASH_COMMENT_DATA = {commentTokens: {line: '#'}};
const CLOSING_BRACKET = /^\s*[}\])]$/;

const relaxedJson = simpleMode({
  start: [
    SLASH_COMMENT,
    BLOCK_COMMENT,
    {
      regex: /(?:"(?:[^"\\]|\\.)*"|'[^']*'|[\w$]+)(?=\s*:)/,
      token: 'propertyName',
    },
    DOUBLE_QUOTED,
    SINGLE_QUOTED,
    LITERAL,
    NUMBER,
    WORD,
    ...BRACKETS,
  ],
  blockComment: BLOCK_COMMENT_RULES,
  languageData: {
    commentTokens: {line: '//', block: {open: '/*', close: '*/'}},
    indentOnInput: CLOSING_BRACKET,
  },
});

const dotenv = simpleMode({
  start: [
    HASH_COMMENT,
    {regex: /export(?=\s)/, token: 'keyword', sol: true},
    {regex: /(=\s*)(")/, token: ['operator', 'string'], push: 'quotedValue'},
    {regex: /(=\s*)('[^']*'?)/, token: ['operator', 'string']},
    {regex: /(=)((?:\S|\s(?!#))+)/, token: ['operator', 'string']},
    {regex: /=/, token: 'operator'},
    {regex: /[\w.-]+/, token: 'propertyName'},
  ],
  quotedValue: [
    {regex: /"/, token: 'string', pop: true},
    {regex: /\\.|\$\{\w+\}/, token: 'escape'},
    {regex: /[^"\\$]+|./, token: 'string'},
  ],
  languageData: HASH_COMMENT_DATA,
});

const ignore = simpleMode({
  start: [
    {...HASH_COMMENT, sol: true},
    {regex: /!/, token: 'keyword', sol: true},
    {regex: /\\./, token: 'escape'},
    {regex: /[*?]+|\[[^[\]]*\]/, token: 'regexp'},
    {regex: /\//, token: 'punctuation'},
  ],
  languageData: HASH_COMMENT_DATA,
});

const makefile = simpleMode({
  start: [
    HASH_COMMENT,
    {
      regex:
        / *(?:-?include|ifn?eq|ifn?def|else|endif|define|endef|(?:un)?export|override|vpath)(?=\s|$)/,
      token: 'keyword',
      sol: true,
    },
    {regex: / *[\w.-]+(?=\s*[:+?!]*=)/, token: 'propertyName', sol: true},
    {regex: /[^\s:=#][^:=#]*(?=:(?!=))/, token: 'macroName', sol: true},
    {regex: /\$[({][\w.-]+[)}]|\$[@<^?*+%|]/, token: 'propertyName'},
    {regex: /(\$[({])([\w-]+)/, token: ['punctuation', 'macroName']},
    {regex: /\\./, token: 'escape'},
    DOUBLE_QUOTED,
    SINGLE_QUOTED,
    {regex: /[:+?!]?=|:/, token: 'operator'},
    {regex: /\w+/, token: null},
  ],
  languageData: HASH_COMMENT_DATA,
});

const graphql = simpleMode({
  start: [
    HASH_COMMENT,
    {regex: /"""/, token: 'string', push: 'blockString'},
    DOUBLE_QUOTED,
    {regex: /\$\w+/, token: 'variableName'},
    {regex: /@\w+/, token: 'meta'},
    {regex: /\w+(?=:)/, token: 'propertyName'},
    {
      regex:
        /(?:query|mutation|subscription|fragment|on|type|interface|union|enum|input|scalar|schema|extend|directive|implements)\b/,
      token: 'keyword',
    },
    LITERAL,
    NUMBER,
    {regex: /[A-Z]\w*/, token: 'typeName'},
    {regex: /\w+/, token: 'propertyName'},
    ...BRACKETS,
  ],
  blockString: [
    {regex: /.*?"""/, token: 'string', pop: true},
    {regex: /.+/, token: 'string'},
  ],
  languageData: {...HASH_COMMENT_DATA, indentOnInput: CLOSING_BRACKET},
});

const hcl = simpleMode({
  start: [
    HASH_COMMENT,
    SLASH_COMMENT,
    BLOCK_COMMENT,
    DOUBLE_QUOTED,
    {regex: /[\w-]+(?=\s*=(?![=>]))/, token: 'propertyName'},
    {regex: /[\w-]+(?=\()/, token: 'macroName'},
    {regex: /(?:for|in|if)\b|[\w-]+(?=\s+["{])/, token: 'keyword'},
    LITERAL,
    NUMBER,
    WORD,
    ...BRACKETS,
  ],
  blockComment: BLOCK_COMMENT_RULES,
  languageData: {...HASH_COMMENT_DATA, indentOnInput: CLOSING_BRACKET},
});

export const RULE_MODES = {relaxedJson, dotenv, ignore, makefile, graphql, hcl};
