import type { AppServices } from '@/services/AppServices';
import { FakeBilling } from '../test/fakes/FakeBilling';

export const PACK_SERVER_PORT = 8090;

/** With 'owned', Restore finds a purchase. With 'none' there is no billing, as in a production build. */
const BILLING_MODES = ['ok', 'cancelled', 'failed', 'error', 'owned', 'none'] as const;

type DevOptions = { billingMode?: string; packPort?: number | string };

export function createDevServices(
  packHost: string,
  {
    billingMode = process.env.EXPO_PUBLIC_BILLING_MODE ?? 'ok',
    packPort = PACK_SERVER_PORT,
  }: DevOptions = {},
): Pick<AppServices, 'billing' | 'packUrl'> {
  return {
    billing: createBilling(parseBillingMode(billingMode)),
    packUrl: `http://${packHost}:${packPort}/pack`,
  };
}

export function parseBillingMode(value: string): (typeof BILLING_MODES)[number] {
  const mode = BILLING_MODES.find((candidate) => candidate === value);
  if (!mode) throw new Error(`Unknown billing=${value}: expected ${BILLING_MODES.join(', ')}`);
  return mode;
}

function createBilling(mode: (typeof BILLING_MODES)[number]): FakeBilling | null {
  if (mode === 'none') return null;
  const billing = new FakeBilling(mode === 'owned' ? 'ok' : mode);
  billing.isOwned = mode === 'owned';
  return billing;
}
