import {markdown, markdownLanguage} from '@codemirror/lang-markdown';
import {parseMixed} from '@lezer/common';
import {styleTags, tags} from '@lezer/highlight';
import {getLanguageByName} from '../languages';
import {createHtmlSupport} from './html';
import {createYamlSupport} from './yaml';

const FRONT_MATTER_FENCE = /^---\s*$/;

function parseFrontMatter(context, line) {
  if (context.lineStart !== 0 || !FRONT_MATTER_FENCE.test(line.text)) {
    return false;
  }
  let end = line.text.length;
  let isClosed = false;
  while (context.nextLine() && !isClosed) {
    isClosed = FRONT_MATTER_FENCE.test(line.text);
    end = context.lineStart + line.text.length;
  }
  context.addElement(context.elt('FrontMatter', 0, end));
  return true;
}

const yamlParser = createYamlSupport().language.parser;

const frontMatter = {
  defineNodes: [{name: 'FrontMatter', block: true}],
  parseBlock: [
    {name: 'FrontMatter', before: 'HorizontalRule', parse: parseFrontMatter},
  ],
  wrap: parseMixed(({name}) =>
    name === 'FrontMatter' ? {parser: yamlParser} : null,
  ),
};

// Inline markup is parsed a whole paragraph at a time, on every keystroke.
const MAX_INLINE_LINE_LENGTH = 20_000;

const isLongLine = (_, line) => line.text.length > MAX_INLINE_LINE_LENGTH;

function parseLongLine(context, line) {
  if (!isLongLine(context, line)) {
    return false;
  }
  const {lineStart} = context;
  context.addElement(
    context.elt(
      'Paragraph',
      lineStart + line.pos,
      lineStart + line.text.length,
    ),
  );
  context.nextLine();
  return true;
}

const plainLongLines = {
  parseBlock: [
    {
      name: 'LongLine',
      before: 'LinkReference',
      parse: parseLongLine,
      endLeaf: isLongLine,
    },
  ],
};

// A fence in an unknown language reads better in the colour of ordinary text.
const plainCodeBlocks = {props: [styleTags({CodeText: tags.content})]};

/** `descriptionsById` maps a language id to its LanguageDescription, for fenced code. */
export function createMarkdownSupport(descriptionsById) {
  return markdown({
    base: markdownLanguage,
    codeLanguages: fenceInfo =>
      descriptionsById.get(getLanguageByName(fenceInfo).id),
    htmlTagLanguage: createHtmlSupport({matchClosingTags: false}),
    extensions: [frontMatter, plainLongLines, plainCodeBlocks],
  });
}
