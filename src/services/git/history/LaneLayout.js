const createEdge = (fromLane, toLane, colorIndex) => ({
  fromLane,
  toLane,
  colorIndex,
});

/**
 * Assigns commits, given children first, to lanes. A line never changes lane or
 * colour between two commits, and a row depends only on the rows above it.
 */
export class LaneLayout {
  /** Lane 0 is kept for `headOid`, if there is one. */
  constructor(headOid) {
    this.reservedOid = headOid;
    /** The oid that each lane's line leads to, or null for a free lane. */
    this.targetOids = [];
    this.laneCount = 0;
  }

  findFreeLane() {
    let lane = this.reservedOid ? 1 : 0;
    while (this.targetOids[lane]) {
      lane++;
    }
    return lane;
  }

  chooseLane(oid) {
    if (oid === this.reservedOid) {
      this.reservedOid = null;
      return 0;
    }
    const lane = this.targetOids.indexOf(oid);
    return lane >= 0 ? lane : this.findFreeLane();
  }

  /** Returns the row's `{lane, topEdges, bottomEdges}`. */
  addCommit(oid, parentOids) {
    const {targetOids} = this;
    const lane = this.chooseLane(oid);
    const topEdges = [];
    const bottomEdges = [];

    targetOids.forEach((targetOid, index) => {
      if (targetOid === oid) {
        topEdges.push(createEdge(index, lane, index));
        targetOids[index] = null;
      } else if (targetOid) {
        topEdges.push(createEdge(index, index, index));
        bottomEdges.push(createEdge(index, index, index));
      }
    });
    parentOids.forEach((parentOid, parentIndex) => {
      let parentLane = parentIndex === 0 ? lane : targetOids.indexOf(parentOid);
      if (parentLane < 0) {
        parentLane = this.findFreeLane();
      }
      targetOids[parentLane] = parentOid;
      bottomEdges.push(createEdge(lane, parentLane, parentLane));
    });

    this.laneCount = Math.max(this.laneCount, targetOids.length, lane + 1);
    return {lane, topEdges, bottomEdges};
  }
}
