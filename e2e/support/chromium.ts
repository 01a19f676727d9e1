import { sync as findExecutable } from 'which';

/** Uses `CHROMIUM_PATH`, or `chromium` on the PATH. */
export function getChromiumOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium', { nothrow: true }) ?? undefined,
    args: ['--disable-gpu', '--disable-quic'],
  };
}
