/**
 * Turns a random UUID into a version 7 one, which starts with its time. New rows then land at the end of each
 * index, and a large sync rewrites a few pages of it where random ids would rewrite them all.
 */
export function toTimeOrderedId(randomUuid: string, now: number): string {
  const time = now.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
