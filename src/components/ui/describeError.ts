/** The sentence to show for whatever was thrown. */
export function describeError(error: unknown): string {
  if (typeof error === 'string') return error;
  const message = (error as { message?: unknown } | null | undefined)?.message;
  return typeof message === 'string' && message !== '' ? message : 'Something went wrong. Try again.';
}
