import { types } from 'node:util';

export function getErrorMessage(error: unknown): string {
  return types.isNativeError(error) ? error.message : String(error);
}

/** Returns the heading followed by one indented line per item. */
export function formatList(heading: string, items: string[]): string {
  return [`${heading}:`, ...items].join('\n  ');
}
