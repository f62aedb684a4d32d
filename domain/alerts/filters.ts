/** A plain mean of the first `limit` values, and a fading one after that. */
export function smooth(mean: number, value: number, count: number, limit: number): number {
  return mean + (value - mean) / Math.min(count, limit);
}

/** A first-order lag: where `current` is after following `target` for `seconds`. */
export function lag(current: number, target: number, seconds: number, lagSeconds: number): number {
  const gap = current - target;
  // Left to shrink for ever, the gap becomes a denormal number, on which processors are slow.
  return Math.abs(gap) < 1e-9 ? target : target + gap * Math.exp(-seconds / lagSeconds);
}

/** Returns how long a condition has held without a break, in ms, or -1 while it does not hold. */
export function createTimer(): (time: number, holds: boolean) => number {
  let since: number | null = null;
  return (time, holds) => {
    since = holds ? (since ?? time) : null;
    return since === null ? -1 : time - since;
  };
}

/** Returns how far a value has moved since the last call, ignoring any wobble within `play`. */
export function createFollower(): (value: number | null, play: number) => number {
  let anchor: number | null = null;
  return (value, play) => {
    const from = anchor;
    anchor = value === null ? null : Math.min(Math.max(anchor ?? value, value - play), value + play);
    return from === null || anchor === null ? 0 : anchor - from;
  };
}
