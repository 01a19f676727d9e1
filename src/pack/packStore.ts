export type FileDownload = {
  url: string;
  directoryName: string;
  path: string;
  signal: AbortSignal;
  /** Receives the cumulative byte count of this file. */
  onProgress: (receivedBytes: number) => void;
};

/**
 * All network and file access of the content pack. A `directoryName` names a child of the store's root
 * directory, and a `path` is relative to that child.
 *
 * A method rejects with a `PackError` when it can identify the cause. Callers classify any other
 * rejection as 'network' for the two requests and as 'storage' for the rest.
 */
export type PackStore = {
  /** Returns the response body, bypassing HTTP caches. */
  fetchText: (url: string, signal: AbortSignal) => Promise<string>;
  /** Creates the parent directories. A failure can leave a partial file. */
  downloadFile: (download: FileDownload) => Promise<void>;
  getFreeBytes: () => Promise<number>;
  getFileSize: (directoryName: string, path: string) => Promise<number>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile: (directoryName: string, path: string) => Promise<string>;
  readText: (directoryName: string, path: string) => Promise<string>;
  /** Returns the `paths` that do not exist; all of them if the directory does not exist. */
  findMissingFiles: (directoryName: string, paths: string[]) => Promise<string[]>;
  listDirectories: () => Promise<string[]>;
  /** `destinationName` must not exist. */
  moveDirectory: (sourceName: string, destinationName: string) => Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory: (directoryName: string) => Promise<void>;
  /** Returns the URI of a file whose existence `findMissingFiles` has confirmed. Never persist it. */
  getFileUri: (directoryName: string, path: string) => string;
};
