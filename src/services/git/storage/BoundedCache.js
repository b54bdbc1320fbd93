/** A map that evicts its oldest values once their total weight exceeds `maxWeight`. */
export class BoundedCache {
  constructor(maxWeight) {
    this.maxWeight = maxWeight;
    this.totalWeight = 0;
    this.items = new Map();
  }

  get(key) {
    return this.items.get(key)?.value;
  }

  set(key, value, weight) {
    if (weight > this.maxWeight || this.items.has(key)) {
      return;
    }
    this.items.set(key, {value, weight});
    this.totalWeight += weight;
    for (const [oldestKey, oldestItem] of this.items) {
      if (this.totalWeight <= this.maxWeight) {
        return;
      }
      this.items.delete(oldestKey);
      this.totalWeight -= oldestItem.weight;
    }
  }
}
