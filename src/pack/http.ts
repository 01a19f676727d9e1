import { PackError } from './packError';

/** Rejects with the code 'http' for any status other than 200. */
export async function fetchResponse(url: string, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (response.status !== 200) throw new PackError('http', `HTTP status=${response.status} for url=${url}`);
  return response;
}

export async function fetchText(url: string, signal: AbortSignal): Promise<string> {
  // Expo's fetch ignores the `cache` option, so a unique query bypasses the device's HTTP cache.
  const response = await fetchResponse(`${url}?t=${Date.now()}`, signal);
  return response.text();
}
