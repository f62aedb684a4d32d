import type { Bus, Topic } from '../bus/events';

/** What a worker says of its own accord, without having proved its lease in the database. */
const UNPROVEN_TOPICS: Topic[] = ['readings', 'feedSource', 'alert', 'detection', 'chokeStatus'];

/**
 * A node that wakes from a freeze may have been replaced, yet its workers carry on from where they stood, and
 * would report a lost feed and old readings. This holds back what they say until the leases are reviewed.
 */
export interface Fence {
  /** A bus for one well's workers, which drops what they say once `isLost`. */
  guard(isLost: () => boolean): Bus;
  /** A longer wait than `freezeMs` between two calls counts as a freeze. */
  noteAwake(): void;
  /** Runs a review, then lets through what was held back, even if the database gave no answer. */
  openAfter(review: () => Promise<void>): Promise<void>;
}

export function createFence(bus: Bus, freezeMs: number): Fence {
  const heldBack: (() => void)[] = [];
  // The wall clock, because the monotonic one stands still while a machine is suspended.
  let awakeAt = Date.now();
  let freezes = 0;
  let reviewedFreezes = 0;

  function noteAwake(): void {
    const now = Date.now();
    if (now - awakeAt > freezeMs) freezes++;
    awakeAt = now;
  }

  return {
    noteAwake,
    guard: (isLost) => ({
      ...bus,
      publish(topic, event) {
        if (!UNPROVEN_TOPICS.includes(topic)) return bus.publish(topic, event);
        function send(): void {
          if (!isLost()) bus.publish(topic, event);
        }
        noteAwake();
        if (freezes === reviewedFreezes) send();
        else heldBack.push(send);
      },
    }),
    async openAfter(review) {
      const freezesBefore = freezes;
      try {
        await review();
      } finally {
        noteAwake();
        // What these make a worker say joins the end of the line, so an alert never clears before it opens.
        while (freezes === freezesBefore && heldBack.length > 0) heldBack.shift()?.();
        reviewedFreezes = freezesBefore;
      }
    },
  };
}
