import {useEffect, useId, useSyncExternalStore} from 'react';

/**
 * iOS presents one Modal at a time. The most recently requested overlay is
 * presented, but only after the previous one has finished hiding.
 */
class OverlayStack {
  requestedIds = [];
  presentedId = null;
  listeners = new Set();

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getPhase(id) {
    if (this.presentedId !== id) {
      return 'hidden';
    }
    return this.requestedIds.at(-1) === id ? 'visible' : 'hiding';
  }

  requestOverlay(id) {
    this.requestedIds.push(id);
    this.presentNextOverlay();
  }

  withdrawOverlay(id) {
    this.requestedIds = this.requestedIds.filter(
      requestedId => requestedId !== id,
    );
    this.presentNextOverlay();
  }

  finishHiding(id) {
    if (this.presentedId === id) {
      this.presentedId = null;
      this.presentNextOverlay();
    }
  }

  presentNextOverlay() {
    this.presentedId ??= this.requestedIds.at(-1) ?? null;
    this.listeners.forEach(listener => listener());
  }
}

const stack = new OverlayStack();

/** Returns the overlay's `phase` ("hidden", "visible" or "hiding") and the callback that ends "hiding". */
export function useOverlayPhase(isRequested) {
  const id = useId();
  const phase = useSyncExternalStore(stack.subscribe, () => stack.getPhase(id));

  useEffect(() => {
    if (isRequested) {
      stack.requestOverlay(id);
      return () => stack.withdrawOverlay(id);
    }
  }, [id, isRequested]);

  useEffect(() => () => stack.finishHiding(id), [id]);

  return {phase, finishHiding: () => stack.finishHiding(id)};
}
