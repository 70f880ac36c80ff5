const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/eyJ[\w-]+\.[\w-]+\.[\w-]+/g, '[token]'],
  [/Bearer \S+/g, 'Bearer [token]'],
  [/[^\s@"'<(=]{1,64}(@|%40)[^\s@"'>)&]+/g, '[email]'],
  [/-?\d{1,3}[.,]\d{3,}/g, '[coordinate]'],
];

/** Returns a copy of `error` with its stack frames, and with no token, email address or coordinate in its message. */
export function redactError(error: unknown): Error {
  // Any other value could be a point or an account.
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);

  const message = REDACTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    error.message,
  );
  const redactedError = new Error(message);
  redactedError.name = error.name;
  redactedError.stack = error.stack?.replace(error.message, () => message);
  return redactedError;
}
