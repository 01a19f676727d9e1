import { z } from 'zod/v3';

const MAX_ENTRY_COUNT = 100;
const MAX_MESSAGE_LENGTH = 500;

/** The newest entry is first. */
export const errorLogSchema = z.array(
  z.strictObject({ loggedAt: z.string().datetime(), message: z.string() }),
);

export type ErrorLog = z.infer<typeof errorLogSchema>;
export type LogError = (message: string, cause: unknown) => void;

export function addLogEntry(log: ErrorLog, message: string, cause: unknown, now: Date): ErrorLog {
  const entry = {
    loggedAt: now.toISOString(),
    message: `${message}: ${String(cause)}`.slice(0, MAX_MESSAGE_LENGTH),
  };
  return [entry, ...log].slice(0, MAX_ENTRY_COUNT);
}
