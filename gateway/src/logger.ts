type LogFunction = (fields: Record<string, unknown>, message: string) => void;

export interface Logger {
  info: LogFunction;
  warn: LogFunction;
  error: LogFunction;
}

/** Includes the causes, because fetch reports every failure as "fetch failed". */
export function describeError(error: unknown): string {
  const { message, cause } = (error ?? {}) as Partial<Error>;
  const description = message ?? String(error);
  return cause ? `${description}: ${describeError(cause)}` : description;
}
