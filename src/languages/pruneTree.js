import {Tree} from '@lezer/common';

/**
 * Returns a Lezer `tree` without the subtrees outside `from`..`to`. Highlighting
 * a range steps over every earlier sibling, and in a stream mode's tree or a
 * long array that is most of the file.
 */
export function pruneTree(tree, from, to) {
  if (!(tree instanceof Tree) || (from <= 0 && to >= tree.length)) {
    return tree;
  }
  const children = [];
  const positions = [];
  tree.children.forEach((child, index) => {
    const position = tree.positions[index];
    if (position < to && position + child.length > from) {
      children.push(pruneTree(child, from - position, to - position));
      positions.push(position);
    }
  });
  return new Tree(tree.type, children, positions, tree.length, tree.propValues);
}
