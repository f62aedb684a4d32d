export type TakeTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs pieces of work one at a time, in the order asked. */
export function createTurns(): TakeTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
