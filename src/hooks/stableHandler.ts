import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's whole life, which runs the latest `handler`. For events, never for rendering. */
export function useStableHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
