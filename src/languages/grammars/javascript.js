import {javascript} from '@codemirror/lang-javascript';
import {parseMixed} from '@lezer/common';
import {styleTags, tags} from '@lezer/highlight';
import {configureSupport} from './configureSupport';
import {createCssSupport} from './css';
import {createHtmlSupport} from './html';

// Finding embedded templates walks the whole tree in one step that cannot yield.
const MAX_EMBEDDING_DOCUMENT_LENGTH = 100_000;

const javascriptTags = styleTags({
  'VoidType/void': tags.typeName,
  Star: tags.operator,
  'MethodDeclaration/PropertyDefinition': tags.function(tags.propertyName),
  'Decorator/VariableName': tags.meta,
});

const htmlParser = createHtmlSupport({matchClosingTags: false}).language.parser;
const stylesheetParser = createCssSupport().language.parser;
const declarationsParser = stylesheetParser.configure({top: 'Styles'});

function getTemplateParser(tagName) {
  if (tagName === 'html' || tagName === 'svg') {
    return htmlParser;
  }
  if (tagName === 'css' || tagName === 'createGlobalStyle') {
    return stylesheetParser;
  }
  return /^styled[.(]/.test(tagName) ? declarationsParser : null;
}

/** Returns the ranges of `template` between its backticks and interpolations. */
function getTextRanges(template) {
  const ranges = [];
  let from = template.from + 1;
  for (const interpolation of template.getChildren('Interpolation')) {
    ranges.push({from, to: interpolation.from});
    from = interpolation.to;
  }
  ranges.push({from, to: template.to - 1});
  return ranges.filter(range => range.from < range.to);
}

const parseTaggedTemplates = parseMixed((nodeRef, input) => {
  if (
    nodeRef.name !== 'TemplateString' ||
    !nodeRef.matchContext(['TaggedTemplateExpression'])
  ) {
    return null;
  }
  const template = nodeRef.node;
  const parser = getTemplateParser(
    input.read(template.parent.from, template.from),
  );
  const overlay = getTextRanges(template);
  return parser && overlay.length > 0 ? {parser, overlay} : null;
});

/** `dialect` is `{jsx, typescript}`. */
export function createJavaScriptSupport(dialect) {
  return configureSupport(javascript(dialect), {
    props: [javascriptTags],
    wrap: (parse, input, fragments, ranges) =>
      input.length > MAX_EMBEDDING_DOCUMENT_LENGTH
        ? parse
        : parseTaggedTemplates(parse, input, fragments, ranges),
  });
}
