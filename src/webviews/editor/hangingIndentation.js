import {Decoration, MatchDecorator, ViewPlugin} from '@codemirror/view';

// A deeper indent would leave too few columns on a phone.
const MAX_INDENT_COLUMNS = 12;

// Tabs are not matched: a negative text-indent would move their tab stops.
const indentDecorator = new MatchDecorator({
  regexp: /^ +(?=\S)/g,
  decorate: (add, from, to) =>
    add(
      from,
      from,
      Decoration.line({
        attributes: {
          style: `--hanging-indent: ${Math.min(to - from, MAX_INDENT_COLUMNS)}ch`,
        },
      }),
    ),
});

/** Starts the continuation rows of a wrapped line at that line's indentation. */
export const hangingIndentation = ViewPlugin.define(
  view => ({
    decorations: indentDecorator.createDeco(view),
    update(update) {
      if (update.docChanged || update.viewportChanged) {
        this.decorations = indentDecorator.createDeco(update.view);
      }
    },
  }),
  {decorations: plugin => plugin.decorations},
);
