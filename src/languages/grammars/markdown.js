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

// A fence in an unknown language reads better in the colour of ordinary text.
const plainCodeBlocks = {props: [styleTags({CodeText: tags.content})]};

/** `descriptionsById` maps a language id to its LanguageDescription, for fenced code. */
export function createMarkdownSupport(descriptionsById) {
  return markdown({
    base: markdownLanguage,
    codeLanguages: fenceInfo =>
      descriptionsById.get(getLanguageByName(fenceInfo).id),
    htmlTagLanguage: createHtmlSupport({matchClosingTags: false}),
    extensions: [frontMatter, plainCodeBlocks],
  });
}
