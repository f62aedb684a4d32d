export type WitsmlFault =
  | 'unreachable'
  | 'timeout'
  | 'certificate'
  | 'credentials'
  /** The store understood the call and said no. */
  | 'refused'
  | 'tooLarge'
  | 'missingLog'
  /** A reply or a file that cannot be read, or not without guessing. */
  | 'unreadable';

/** Its message names the cause and is written for the engineer who has to fix it. */
export class WitsmlError extends Error {
  constructor(
    readonly fault: WitsmlFault,
    message: string,
  ) {
    super(message);
    this.name = 'WitsmlError';
  }
}

const MAX_QUOTED_LENGTH = 300;

/** Somebody else's text, cut to fit in a one-line message. */
export function quote(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return `"${line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line}"`;
}
