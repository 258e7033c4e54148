/** Returns the code of a system, database or HTTP client error. Unlike its message, the code quotes no value. */
export const getErrorCode = (error: unknown): string | undefined => {
  const code = (error as {code?: unknown} | null)?.code;
  return typeof code === 'string' ? code : undefined;
};
