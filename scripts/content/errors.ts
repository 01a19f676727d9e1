import { types } from 'node:util';

export function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return types.isNativeError(error) ? error.message : String(error);
}

/** Returns the heading followed by one indented line per item. */
export function formatList(heading: string, items: string[]): string {
  return [`${heading}:`, ...items].join('\n  ');
}
