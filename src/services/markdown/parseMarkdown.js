import MarkdownIt from 'markdown-it';

// Text appended to a document can join its last block to the one before.
const OPEN_BLOCK_COUNT = 2;
const TASK_MARKER_PATTERN = /^\[([ xX])\]\s+/;

// Blocks and inline content are parsed apart, so that a view parses only the
// paragraphs that changed. Neither parser recognises HTML.
const blockParser = new MarkdownIt().disable(['inline', 'text_join']);
const inlineParser = new MarkdownIt({linkify: true});
// Otherwise file names such as "main.py" become links.
inlineParser.linkify.set({fuzzyLink: false, fuzzyEmail: false});

/** Turns markdown-it's flat tokens into `{type, tag, content, info, attributes, children}` nodes. */
function buildTree(tokens) {
  const ancestors = [{children: []}];
  for (const token of tokens) {
    if (token.nesting === -1) {
      ancestors.pop();
      continue;
    }
    const node = {
      type: token.type.replace('_open', ''),
      tag: token.tag,
      content: token.content,
      info: token.info,
      attributes: token.attrs ? Object.fromEntries(token.attrs) : {},
      children: [],
    };
    ancestors.at(-1).children.push(node);
    if (token.nesting === 1) {
      ancestors.push(node);
    }
  }
  return ancestors[0].children;
}

function normalizeText(text) {
  const textWithoutBom = text.replace(/^\uFEFF/, '');
  // A search is much faster than a replacement, and answers rarely hold a CR.
  return text.includes('\r')
    ? textWithoutBom.replace(/\r\n?/g, '\n')
    : textWithoutBom;
}

function parseBlocks(text, startOffset) {
  const source = text.slice(startOffset);
  const environment = {};
  const tokens = blockParser.parse(source, environment);
  const lineOffsets = [0];
  for (const line of source.split('\n')) {
    lineOffsets.push(lineOffsets.at(-1) + line.length + 1);
  }
  const lineRanges = tokens
    .filter(token => token.level === 0 && token.nesting !== -1)
    .map(token => token.map);
  const blocks = buildTree(tokens).map((node, index) => {
    const [from, to] = lineRanges[index].map(line => lineOffsets[line]);
    return {
      ...node,
      offset: startOffset + from,
      source: source.slice(from, to),
    };
  });
  return {blocks, references: environment.references ?? null};
}

/**
 * Returns `{text, blocks, references}`. When `markdownText` extends the text of
 * the `previous` result, as a streamed answer does, only its end is parsed again.
 */
export function parseMarkdown(markdownText, previous = null) {
  const text = normalizeText(markdownText);
  const canReuse =
    previous?.blocks.length > OPEN_BLOCK_COUNT &&
    !previous.references &&
    text.slice(0, previous.text.length) === previous.text;
  if (!canReuse) {
    return {text, ...parseBlocks(text, 0)};
  }
  const {offset} = previous.blocks.at(-OPEN_BLOCK_COUNT);
  const {blocks, references} = parseBlocks(text, offset);
  return {
    text,
    blocks: previous.blocks.slice(0, -OPEN_BLOCK_COUNT).concat(blocks),
    references,
  };
}

/** Returns the nodes for the `content` of an "inline" node. */
export function parseInline(content, references) {
  const [token] = inlineParser.parseInline(content, {
    references: references ?? undefined,
  });
  return buildTree(token?.children ?? []);
}

/** Undoes the percent-encoding of a link or image address. */
export const decodeLink = href => inlineParser.normalizeLinkText(href);

export const getBlockCode = node => node.content.replace(/\n$/, '');

/** Returns `{isChecked, children}` without the marker for a task list item, or null. */
export function parseTaskItem(item) {
  const [paragraph, ...otherChildren] = item.children;
  const inline = paragraph?.type === 'paragraph' ? paragraph.children[0] : null;
  const match = inline?.content.match(TASK_MARKER_PATTERN);
  if (!match) {
    return null;
  }
  const content = inline.content.slice(match[0].length);
  return {
    isChecked: match[1] !== ' ',
    children: [
      {...paragraph, children: [{...inline, content}]},
      ...otherChildren,
    ],
  };
}

/** Returns the index in `blocks` of the heading that a link such as "#first-steps" names, or -1. */
export function findHeadingIndex(blocks, href) {
  const getSlug = text => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  const slug = getSlug(decodeLink(href));
  return blocks.findIndex(
    block =>
      block.type === 'heading' && getSlug(block.children[0].content) === slug,
  );
}
