const WITHHELD = 'Message withheld';

/** Keeps an error's type and stack frames. Its message and properties can quote a token or a record. */
export function redactError(thrown: unknown): Error {
  const redacted = new Error(WITHHELD);
  if (!(thrown instanceof Error)) return redacted;

  // The stack starts with the message, whose own lines could pass for frames.
  const lines = (thrown.stack ?? '').replace(thrown.message, '').split('\n');
  redacted.name = thrown.name;
  redacted.stack = [`${thrown.name}: ${WITHHELD}`, ...lines.filter((line) => /^\s+at /.test(line))].join(
    '\n',
  );
  return redacted;
}
