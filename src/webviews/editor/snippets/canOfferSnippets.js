import {syntaxTree} from '@codemirror/language';

// Lezer grammars and stream modes name these nodes differently: LineComment, TemplateString, comment.
const TEXT_NODE_PATTERN = /comment|string/i;
const MEMBER_PATTERN = /\.[\w$]*$/;

/** Returns false if the CompletionContext is in a comment, a string or a member name. */
export function canOfferSnippets(context) {
  const node = syntaxTree(context.state).resolveInner(context.pos, -1);
  return (
    !TEXT_NODE_PATTERN.test(node.name) && !context.matchBefore(MEMBER_PATTERN)
  );
}
