export type PackErrorCode =
  'network' | 'timeout' | 'http' | 'invalidManifest' | 'integrity' | 'diskFull' | 'storage' | 'cancelled';

export class PackError extends Error {
  override readonly name = 'PackError';
  readonly code: PackErrorCode;

  constructor(code: PackErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Returns a `PackError` unchanged, and wraps any other error in one with `code`. */
export function toPackError(error: unknown, code: PackErrorCode): PackError {
  return error instanceof PackError ? error : new PackError(code, String(error), { cause: error });
}
