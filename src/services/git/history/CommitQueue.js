import {findFirstIndex} from '../findFirstIndex';

/** Yields the newest commit first, and commits of equal age in insertion order. */
export class CommitQueue {
  constructor() {
    this.commits = [];
  }

  get size() {
    return this.commits.length;
  }

  addCommit(commit) {
    const {commits} = this;
    const position = findFirstIndex(
      commits.length,
      index => commits[index].committedAt >= commit.committedAt,
    );
    commits.splice(position, 0, commit);
  }

  peekCommit() {
    return this.commits[this.commits.length - 1];
  }

  takeCommit() {
    return this.commits.pop();
  }
}
