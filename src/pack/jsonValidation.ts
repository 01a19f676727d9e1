import { z } from 'zod/v3';

/** Parses JSON text, and reports a syntax error as a validation issue. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: `expected JSON, received "${text.slice(0, 40)}"` });
    return z.NEVER;
  }
});

/** Omits the later issues: a malformed manifest can have one for each of its files. */
export function formatFirstIssue({ issues: [issue], message }: z.ZodError): string {
  return issue ? `${issue.path.join('.') || 'root'}: ${issue.message}` : message;
}
