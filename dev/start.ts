import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runCommand } from '../scripts/content/cli';
import { PACK_SERVER_PORT, parseBillingMode } from './devServices';
import { startPackServer } from './packServer';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { online: { type: 'boolean' }, billing: { type: 'string', default: 'ok' } },
  });
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: values.online ? '0' : '1',
    EXPO_PUBLIC_BILLING_MODE: parseBillingMode(values.billing),
  };

  // Listens on all interfaces, as Metro does, so that a phone on the same network reaches it.
  const packServer = await startPackServer({
    packDirectory: 'generated/pack',
    port: PACK_SERVER_PORT,
    host: '0.0.0.0',
  });
  console.log(`Content pack: http://localhost:${packServer.port}/pack/manifest.json`);

  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev'], {
    stdio: 'inherit',
    env,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await packServer.close();
  process.exitCode = expo.exitCode ?? 0;
}

runCommand(main);
