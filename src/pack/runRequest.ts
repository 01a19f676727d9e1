import { PackError, toPackError } from './packError';

const STALL_TIMEOUT_MS = 20_000;

type RequestControls = {
  signal: AbortSignal;
  resetTimeout: () => void;
  abortRequest: (error: PackError) => void;
};

/**
 * Runs `sendRequest` until it settles, `signal` aborts, or `STALL_TIMEOUT_MS` passes without a call of
 * `resetTimeout`. An abort rejects without waiting for `sendRequest`, because expo-file-system ignores a
 * cancellation that arrives before the native download has started.
 */
export function runRequest<Result>(
  url: string,
  signal: AbortSignal,
  sendRequest: (controls: RequestControls) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function releaseResources() {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', cancelRequest);
    }

    function abortRequest(error: PackError) {
      releaseResources();
      reject(error);
      controller.abort();
    }

    function cancelRequest() {
      abortRequest(new PackError('cancelled', `Request cancelled for url=${url}`));
    }

    function resetTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        abortRequest(new PackError('timeout', `No data for ${STALL_TIMEOUT_MS} ms from url=${url}`));
      }, STALL_TIMEOUT_MS);
    }

    if (signal.aborted) {
      cancelRequest();
      return;
    }
    signal.addEventListener('abort', cancelRequest);
    resetTimeout();
    sendRequest({ signal: controller.signal, resetTimeout, abortRequest }).then(
      (result) => {
        releaseResources();
        resolve(result);
      },
      (error: unknown) => abortRequest(toPackError(error, 'network')),
    );
  });
}
