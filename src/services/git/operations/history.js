import {isSameEntry} from '../entries';
import {HistoryWalker} from '../history/HistoryWalker';
import {LaneLayout} from '../history/LaneLayout';
import {resolveRevision} from '../history/resolveRevision';
import {BRANCH_PREFIX} from '../repositorySummary';
import {REMOTE_PREFIX, TAG_PREFIX} from '../storage/RefStore';

const PAGE_SIZE = 200;
const REF_PREFIXES = {
  branch: BRANCH_PREFIX,
  remote: REMOTE_PREFIX,
  tag: TAG_PREFIX,
};

/** Returns a Map from commit oid to its `{name, type, isCurrent}` labels, with HEAD's first. */
export async function readRefLabels({refs, commits}, head) {
  const labelsByOid = new Map(head.oid ? [[head.oid, []]] : []);
  for (const [type, prefix] of Object.entries(REF_PREFIXES)) {
    for (const {name, oid} of await refs.listRefs(prefix)) {
      const commit = await commits.findCommit(oid);
      if (commit) {
        const isCurrent = type === 'branch' && name === head.branch;
        const labels = labelsByOid.get(commit.oid) ?? [];
        labels[isCurrent ? 'unshift' : 'push']({name, type, isCurrent});
        labelsByOid.set(commit.oid, labels);
      }
    }
  }
  return labelsByOid;
}

async function startGraph(context, head, labelsByOid) {
  const walker = new HistoryWalker(context);
  await walker.addTips([...labelsByOid.keys()]);
  return {walker, layout: new LaneLayout(head.oid), rows: [], laneCounts: []};
}

async function extendGraph(graph, rowCount, head, labelsByOid) {
  const {walker, layout, rows, laneCounts} = graph;
  while (rows.length < rowCount) {
    const commit = await walker.readNextCommit();
    if (!commit) {
      return;
    }
    const {oid, subject, author, parentOids} = commit;
    // With a very wrong clock a parent is already above; a line to it would never end.
    const laterParentOids = parentOids.filter(
      parentOid => !walker.emittedOids.has(parentOid),
    );
    rows.push({
      oid,
      subject,
      authorName: author.name,
      timestamp: author.timestamp,
      parentOids,
      isHead: oid === head.oid,
      refs: labelsByOid.get(oid) ?? [],
      ...layout.addCommit(oid, laterParentOids),
    });
    laneCounts.push(layout.laneCount);
  }
}

/** Returns the first `count` rows. While no ref changes, a larger count continues the last walk. */
export async function getGraph(context, {count = PAGE_SIZE} = {}) {
  const head = await context.refs.readHead();
  const labelsByOid = await readRefLabels(context, head);
  const key = JSON.stringify([
    [...labelsByOid],
    [...context.commits.shallowOids],
  ]);
  const graph = await context.memoize('graph', [key], () =>
    startGraph(context, head, labelsByOid),
  );
  try {
    await extendGraph(graph, count + 1, head, labelsByOid);
  } catch (error) {
    context.memos.delete('graph');
    throw error;
  }
  const rows = graph.rows.slice(0, count);
  return {
    rows,
    hasMore: graph.rows.length > count,
    laneCount: graph.laneCounts[rows.length - 1] ?? 0,
  };
}

function describeCommit({oid, subject, message, author, parentOids}) {
  const body = message.slice(subject.length).trim();
  return {oid, subject, body, message, author, parentOids};
}

/** Returns a commit with its changes from its first parent. */
export async function getCommit(context, revision) {
  const commit = await resolveRevision(context, revision);
  const parentTreeOid = await context.commits.readTreeOid(commit.parentOids[0]);
  const files = await context.trees.diffTrees(parentTreeOid, commit.treeOid);
  return {...describeCommit(commit), files};
}

/** Returns true if `paths` in the commit differ from those in each of its parents. */
async function changesPaths({commits, trees}, commit, paths) {
  const parentOids = commit.parentOids.length > 0 ? commit.parentOids : [null];
  for (const parentOid of parentOids) {
    const parentTreeOid = await commits.readTreeOid(parentOid);
    let isDifferent = false;
    for (const path of paths) {
      isDifferent ||= !isSameEntry(
        await trees.findEntry(parentTreeOid, path),
        await trees.findEntry(commit.treeOid, path),
      );
    }
    if (!isDifferent) {
      return false;
    }
  }
  return true;
}

export async function listCommits(
  context,
  {revision = 'HEAD', all = false, count = PAGE_SIZE, paths = []} = {},
) {
  const labelsByOid = await readRefLabels(
    context,
    await context.refs.readHead(),
  );
  const walker = new HistoryWalker(context);
  await walker.addTips(
    all
      ? [...labelsByOid.keys()]
      : [(await resolveRevision(context, revision)).oid],
  );
  const results = [];
  while (results.length < count) {
    const commit = await walker.readNextCommit();
    if (!commit) {
      break;
    }
    if (paths.length === 0 || (await changesPaths(context, commit, paths))) {
      const refs = labelsByOid.get(commit.oid) ?? [];
      results.push({...describeCommit(commit), refs});
    }
  }
  return results;
}
