import {CommitQueue} from './CommitQueue';

// Commits that are read ahead of the output, to find children dated before their parents.
const LOOKAHEAD_COUNT = 20;

/** Yields the history of `tipOids` newest first, children before parents, reading it lazily. */
export class HistoryWalker {
  constructor({commits, disk}) {
    this.commits = commits;
    this.disk = disk;
    this.unexplored = new CommitQueue();
    this.ready = new CommitQueue();
    this.seenOids = new Set();
    this.waitingCommits = new Map();
    this.childCounts = new Map();
    this.emittedOids = new Set();
  }

  async addTips(tipOids) {
    for (const oid of tipOids) {
      await this.discoverCommit(oid);
    }
    // A tip is explored at once, whatever its date, so that it precedes its parents.
    const tips = this.unexplored.commits.splice(0).reverse();
    for (const commit of tips) {
      await this.exploreCommit(commit);
    }
  }

  async discoverCommit(oid) {
    if (!this.seenOids.has(oid)) {
      this.unexplored.addCommit(await this.commits.readCommit(oid));
      this.seenOids.add(oid);
    }
  }

  async exploreCommit(commit) {
    for (const parentOid of commit.parentOids) {
      this.childCounts.set(
        parentOid,
        (this.childCounts.get(parentOid) ?? 0) + 1,
      );
      await this.discoverCommit(parentOid);
    }
    this.waitingCommits.set(commit.oid, commit);
    if (!this.childCounts.get(commit.oid)) {
      this.ready.addCommit(commit);
    }
    await this.disk.yieldIfNeeded();
  }

  shouldExplore() {
    const {unexplored, ready} = this;
    return (
      unexplored.size > 0 &&
      (ready.size === 0 ||
        this.waitingCommits.size < LOOKAHEAD_COUNT ||
        unexplored.peekCommit().committedAt >= ready.peekCommit().committedAt)
    );
  }

  /** Returns the next commit, or null at the end. */
  async readNextCommit() {
    for (;;) {
      while (this.shouldExplore()) {
        await this.exploreCommit(this.unexplored.takeCommit());
      }
      const commit = this.ready.takeCommit();
      if (!commit) {
        return null;
      }
      // A commit that gained a child while it was queued returns when that child is emitted.
      if (
        !this.childCounts.get(commit.oid) &&
        this.waitingCommits.delete(commit.oid)
      ) {
        this.emitCommit(commit);
        return commit;
      }
    }
  }

  emitCommit(commit) {
    this.emittedOids.add(commit.oid);
    for (const parentOid of commit.parentOids) {
      const childCount = this.childCounts.get(parentOid) - 1;
      this.childCounts.set(parentOid, childCount);
      if (childCount === 0 && this.waitingCommits.has(parentOid)) {
        this.ready.addCommit(this.waitingCommits.get(parentOid));
      }
    }
  }
}
